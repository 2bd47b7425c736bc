import { seedFinalGame } from '../../../../test/accountFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';

/** Opens Settings from the start screen, for a new account with `userFields`. A goaltender has one final game. */
export async function renderSettings(userFields = {}) {
    const phone = new TestPhone();
    const { user, deviceSecret } = phone.server.seedAccount(userFields);
    if (user.role === 'goaltender') {
        seedFinalGame(phone, user.id);
    }
    const app = await renderApp(phone, { deviceSecret });
    await pressButton('Settings');
    return { ...app, phone, serverUser: user };
}
