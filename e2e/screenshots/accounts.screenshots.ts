import {
    API_URL,
    captureScreen,
    createAccount,
    createAccountWithCareer,
    goOffline,
    LONG_NAME,
    openRoute,
    pressButton,
    signIn,
    test,
} from '../support';
import {
    addRecoveryEmail,
    createEmailAddress,
    createGoaltender,
    getVisibleText,
    openRecovery,
    restoreProfile,
    submitEmail,
    submitRecoveryCode,
} from '../tests/accountSteps';

/** Captures the screen once `text` is in view. */
async function captureState(page, name: string, text: string | RegExp) {
    await getVisibleText(page, text).waitFor();
    await captureScreen(page, name, getVisibleText(page, text));
}

test('Sign-in', async ({ page }) => {
    await page.goto('/');
    await captureState(page, 'sign-in', 'Every shot.');
    await goOffline(page);
    await pressButton(page, 'Sign in');
    await captureState(page, 'sign-in-offline', 'Connect to sign in');
});

test('profile step', async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Sign in');
    await captureState(page, 'profile-step', 'How will you use Creasebook?');
    await page.getByRole('radio', { name: /^Goaltender/ }).click();
    await pressButton(page, 'Create profile');
    await captureState(page, 'profile-step-invalid', 'Enter a name');
});

test('profile list', async ({ page }) => {
    await signIn(page, await createAccount({ displayName: LONG_NAME, role: 'viewer' }));
    for (const displayName of ['Demo Goalie', 'Demo Sibling']) {
        await openRoute(page, '/create-profile');
        await createGoaltender(page, displayName);
    }
    await pressButton(page, 'Switch profile');
    await captureState(page, 'profiles', 'Add a profile');
});

test('recovery', async ({ page, openPhone }) => {
    const email = createEmailAddress();
    for (const displayName of ['Demo Goalie', LONG_NAME]) {
        const firstPhone = await openPhone();
        await signIn(firstPhone, await createAccountWithCareer({ displayName, gameCount: 24 }));
        await addRecoveryEmail(firstPhone, email);
    }

    await openRecovery(page);
    await captureState(page, 'recovery-email', 'Get a code by email');
    await submitEmail(page, email);
    await page.getByLabel('6-digit code').fill('000000');
    await pressButton(page, 'Restore profile');
    await captureState(page, 'recovery-wrong-code', 'wrong or has expired');
    await submitRecoveryCode(page, email);
    await captureState(page, 'recovery-account-choice', 'Which profile?');

    const heldSync = new Promise((resolve) => page.route(`${API_URL}/sync`, resolve, { times: 1 }));
    await pressButton(page, 'Demo Goalie, Goaltender');
    await captureState(page, 'recovery-download', 'Restoring Demo Goalie');
    await (await heldSync).continue();
    await captureState(page, 'recovery-complete', 'Welcome back');
});

test('Settings without an email', async ({ page }) => {
    await signIn(page, await createAccount());
    await pressButton(page, 'Settings');
    await captureState(page, 'settings', 'Change name');
    await captureState(page, 'settings-end', /^Creasebook \d/);
    await pressButton(page, 'Sign out');
    await captureState(page, 'sign-out', 'Add an email first');
    await goOffline(page);
    await pressButton(page, 'Sign out now');
    await captureState(page, 'sign-out-offline', 'Signing out needs a connection');
});

test('Settings of a viewer', async ({ page }) => {
    await signIn(page, await createAccount({ displayName: LONG_NAME, role: 'viewer' }));
    await pressButton(page, 'Settings');
    await captureState(page, 'settings-viewer', 'Change name');
    await pressButton(page, 'Change name');
    await captureState(page, 'settings-name', 'Your name');
    await openRoute(page, '/settings/privacy');
    await captureState(page, 'settings-privacy', 'What we keep');
    await openRoute(page, '/settings/email');
    await captureState(page, 'settings-email', 'Protect this account');
});

test('replacing the email and removing a phone', async ({ page, openPhone }) => {
    const email = createEmailAddress();
    const secondPhone = await openPhone();
    await signIn(page, await createAccount());
    await addRecoveryEmail(page, email);
    await restoreProfile(secondPhone, email);

    await openRoute(page, '/settings/email');
    await submitEmail(page, createEmailAddress());
    await captureState(page, 'settings-email-replace', 'Check both inboxes');
    await openRoute(page, '/settings/devices');
    await captureState(page, 'settings-phones', 'Add another phone');

    await pressButton(page, /^Remove/);
    await pressButton(page, 'Remove phone');
    await captureState(secondPhone, 'sign-in-revoked', 'This phone lost access to a profile');
});

test('signing out with an email and unsynced changes', async ({ page }) => {
    await signIn(page, await createAccount());
    await addRecoveryEmail(page, createEmailAddress());
    await page.route(`${API_URL}/sync`, (route) => route.abort());
    await openRoute(page, '/season/new');
    await pressButton(page, 'Save season');
    await pressButton(page, 'Back');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Sign out now');
    await captureState(page, 'sign-out-unsynced', 'Sign out anyway');
});

test('export and deletion', async ({ page }) => {
    await signIn(page, await createAccountWithCareer({ gameCount: 34 }));
    await openRoute(page, '/settings/delete');
    await captureState(page, 'settings-delete', 'Delete Demo Goalie for good?');

    await pressButton(page, 'Export my games first');
    await page.route(`${API_URL}/exports`, () => {}, { times: 1 });
    await pressButton(page, 'Export and share');
    await captureState(page, 'settings-export', 'Preparing the files…');

    await goOffline(page);
    await openRoute(page, '/settings/devices');
    await captureState(page, 'settings-phones-offline', 'Couldn’t load the phones');
});
