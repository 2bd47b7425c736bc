import { randomBytes } from 'node:crypto';

import type { User } from '@creasebook/shared';
import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { generateCareer } from '../../packages/mobile/dev/demo/generateCareer';
import { type ApiSession, openSession, uploadCareer } from '../../packages/mobile/dev/demo/seedClient';

export type Account = ApiSession & { deviceSecret: string };

type Profile = Partial<Pick<User, 'displayName' | 'role'>>;

export async function createAccount({ displayName = 'Demo Goalie', role = 'goaltender' }: Profile = {}): Promise<Account> {
    const deviceSecret = randomBytes(32).toString('hex');
    return { ...(await openSession(API_URL, deviceSecret, { displayName, role })), deviceSecret };
}

/** Creates a goaltender with a generated career of `gameCount` final games. */
export async function createAccountWithCareer({
    displayName,
    ...careerOptions
}: Profile & { gameCount: number; seasonCount?: number }) {
    const account = await createAccount({ displayName });
    const career = generateCareer({ ownerId: account.user.id, ...careerOptions });
    await uploadCareer(account, career);
    return { ...account, career };
}

/** Opens the app on a signed-out page, signs in without the Sign-in screen, and waits for the first download. */
export async function signIn(page: Page, account: Pick<Account, 'deviceSecret'>) {
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await page.evaluate((deviceSecret) => window.creasebook.signIn(deviceSecret), account.deviceSecret);
    await page.waitForURL(/\/(home|viewer)$/);
}
