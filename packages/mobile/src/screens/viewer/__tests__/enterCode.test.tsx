import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { GAME_DAY_NOON } from '../../../../test/scheduleFixtures';
import { seedSharedGoaltender } from '../../../../test/sharingFixtures';
import { TestPhone } from '../../../../test/TestPhone';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EDIT_CONTROL_PATTERN = /Edit|Delete|New game|Options|scoresheet/;

async function renderInvitedViewer({ invitedAt = GAME_DAY_NOON } = {}) {
    jest.useFakeTimers({ now: invitedAt });
    const phone = new TestPhone();
    const goaltender = seedSharedGoaltender(phone.server);
    jest.setSystemTime(GAME_DAY_NOON);
    const { user, deviceSecret } = phone.server.seedAccount({ role: 'viewer', displayName: 'Demo Parent' });
    await renderApp(phone, { deviceSecret });
    return { phone, viewer: user, ...goaltender };
}

/** A native text input reports each edit through both events. */
async function editCell(index, text) {
    const cell = screen.getAllByLabelText('Invite code character')[index];
    await act(async () => {
        fireEvent(cell, 'change', { nativeEvent: { text } });
        fireEvent.changeText(cell, text);
    });
    await advanceTime();
}

async function typeCode(code) {
    for (const [index, character] of Array.from(code).entries()) {
        await editCell(index, character);
    }
}

describe('acceptance check 7', () => {
    it('shows the games with no edit controls once the viewer enters the code', async () => {
        const { code } = await renderInvitedViewer();

        await typeCode(code);
        await pressButton('Not now');
        await pressButton(/Demo Goalie/);
        expect(screen.queryByRole('button', { name: EDIT_CONTROL_PATTERN })).toBeNull();
        await pressButton(/^vs Harbour Hawks/);

        expect(screen.getByLabelText('Shots: 28')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: EDIT_CONTROL_PATTERN })).toBeNull();
    });
});

describe('acceptance check 9', () => {
    it('refuses a code older than seven days', async () => {
        const { code } = await renderInvitedViewer({ invitedAt: new Date('2027-01-09T11:59') });

        await typeCode(code);

        expect(screen.getByText('This code is no longer valid')).toBeOnTheScreen();
    });
});

describe('entering a code', () => {
    it('tells a viewer with no goaltender to ask for one', async () => {
        await renderInvitedViewer();

        expect(screen.getByText('Ask your goaltender for an invite code')).toBeOnTheScreen();
    });

    it('accepts a lower-case code with a hyphen, pasted into a cell', async () => {
        const { code } = await renderInvitedViewer();

        await editCell(0, `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());

        expect(screen.getByText('You’re following Demo Goalie')).toBeOnTheScreen();
    });

    it('accepts a code that is pasted after a typed character', async () => {
        const { code } = await renderInvitedViewer();
        await editCell(0, 'A');

        await editCell(0, `A${code}`);

        expect(screen.getByText('You’re following Demo Goalie')).toBeOnTheScreen();
    });

    it('replaces a mistyped character that is typed over', async () => {
        const { code } = await renderInvitedViewer();
        await typeCode(`${code.slice(0, 2)}0${code.slice(3)}`);
        await advanceTime(1_000);

        await editCell(2, `0${code[2]}`);
        await pressButton('Add goaltender');

        expect(screen.getByText('You’re following Demo Goalie')).toBeOnTheScreen();
    });

    it('sends no partial code while a new one is typed over a refused one', async () => {
        const { phone, code } = await renderInvitedViewer();
        await typeCode('000000');
        await advanceTime(1_000);

        await typeCode(code);
        await pressButton('Add goaltender');

        expect(phone.network.listRequests('POST /shares/redeem').map(({ body }) => body.code)).toEqual(['000000', code]);
    });

    it('accepts a code from the clipboard', async () => {
        const { code } = await renderInvitedViewer();
        Clipboard.getStringAsync.mockResolvedValue(`3. Enter this code: ${code}\n`);

        await pressButton('Paste code');

        expect(screen.getByText('You’re following Demo Goalie')).toBeOnTheScreen();
    });

    it('sends nothing when the clipboard has no code', async () => {
        const { phone } = await renderInvitedViewer();
        Clipboard.getStringAsync.mockResolvedValue('See you at the rink');

        await pressButton('Paste code');

        expect(screen.getByText(/There’s no 6-character code to paste/)).toBeOnTheScreen();
        expect(phone.network.listRequests('POST /shares/redeem')).toEqual([]);
    });

    it('says that a code needs a connection', async () => {
        const { phone, code } = await renderInvitedViewer();
        await act(async () => phone.goOffline());

        await typeCode(code);

        expect(screen.getByText('Connect to the internet to use this code.')).toBeOnTheScreen();
    });

    it('keeps a code that was entered offline, for a retry', async () => {
        const { phone, code } = await renderInvitedViewer();
        await act(async () => phone.goOffline());

        await typeCode(code);
        await act(async () => phone.goOnline());
        await advanceTime(1_000);
        await pressButton('Add goaltender');

        expect(screen.getByText('You’re following Demo Goalie')).toBeOnTheScreen();
    });

    it.each([
        [{ status: 404, code: 'code_not_found' }, 'We couldn’t find that code. Check each character and try again.'],
        [{ status: 400, code: 'own_code' }, 'This is your own code. Send it to the person you’re inviting.'],
        [{ status: 409, code: 'already_linked' }, 'You already follow this goaltender.'],
        [{ status: 429, code: 'throttled', retryAfterSeconds: 1_200 }, 'Too many tries. Try again in 20 minutes.'],
    ])('explains the error response %j', async (errorResponse, expectedMessage) => {
        const { phone, code } = await renderInvitedViewer();
        phone.network.failNextRequest('POST /shares/redeem', errorResponse);

        await editCell(0, code);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('the offer of reminders and alerts', () => {
    it.each([
        ['Turn on reminders and alerts', { reminderLeadHours: 3, achievementAlerts: true }],
        ['Not now', { reminderLeadHours: 0, achievementAlerts: false }],
    ])('stores the answer "%s"', async (answer, expectedSettings) => {
        const { phone, code, viewer } = await renderInvitedViewer();

        await editCell(0, code);
        await pressButton(answer);

        expect(phone.server.requestAs(viewer.id, 'GET /me').body).toMatchObject(expectedSettings);
    });
});
