import { buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { seedGoaltender } from './seedGoaltender';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { LIVE_GAME } from '../../../../test/singleGameCareer';
import type { TestPhone } from '../../../../test/TestPhone';

const CELEBRATION_DURATION_MS = 2600;
const EXPECTED_ALERT = { title: 'Demo Goalie earned 3 badges!', body: 'Shutout · 10-save streak · First career shutout' };

function queryCelebration() {
    return screen.queryByTestId('badge-celebration', { includeHiddenElements: true });
}

async function endLiveGameAsWin(preparePhone?: (phone: TestPhone) => void) {
    const { phone, deviceSecret, games } = seedGoaltender([buildGame(buildShots(20, 0), LIVE_GAME)]);
    await renderApp(phone, { deviceSecret, url: `/game/${games[0].id}/live` });
    await act(async () => preparePhone?.(phone));
    await pressButton('End game');
    await pressControl('radio', 'Win');
    await pressButton('Finish game');
    return phone;
}

describe('acceptance check 4', () => {
    it.each([
        ['online', undefined],
        ['offline', (phone: TestPhone) => phone.goOffline()],
    ])('earns the Shutout badge and one alert for a full 20-save win, %s', async (_description, preparePhone) => {
        const phone = await endLiveGameAsWin(preparePhone);
        await advanceTime(CELEBRATION_DURATION_MS);

        expect(screen.getByRole('button', { name: 'Share Shutout' })).toBeOnTheScreen();
        expect(phone.push.deliverDueNotifications()).toMatchObject([EXPECTED_ALERT]);
    });
});

describe('acceptance check 5', () => {
    it('removes the Shutout badge when minutes played change to 30 of 45', async () => {
        await endLiveGameAsWin();
        await advanceTime(CELEBRATION_DURATION_MS);

        await pressButton('Edit game');
        await pressButton(/^Result and minutes/);
        await enterText('Minutes played', '30');
        await pressButton('Save changes');

        expect(screen.queryByRole('button', { name: 'Share Shutout' })).not.toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Share 10-save streak' })).toBeOnTheScreen();
    });
});

describe('the celebration', () => {
    it('plays for a new badge and ends by itself', async () => {
        await endLiveGameAsWin();
        expect(queryCelebration()).toHaveTextContent(/3 new badges!/);

        await advanceTime(CELEBRATION_DURATION_MS);

        expect(queryCelebration()).toBeNull();
    });

    it('ends when it is tapped', async () => {
        await endLiveGameAsWin();

        fireEvent.press(queryCelebration()!);
        await advanceTime();

        expect(queryCelebration()).toBeNull();
    });

    if (Platform.OS === 'android') {
        it('ends on the back button, and Game Summary stays open', async () => {
            await endLiveGameAsWin();

            await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

            expect(queryCelebration()).toBeNull();
            expect(screen.getByRole('button', { name: 'Share Shutout' })).toBeOnTheScreen();
        });
    }

    it('does not play for a badge from the past', async () => {
        const { phone, deviceSecret, games } = seedGoaltender([buildGame(buildShots(20, 0))]);

        await renderApp(phone, { deviceSecret, url: `/game/${games[0].id}` });

        expect(screen.getByText('3 badges earned')).toBeOnTheScreen();
        expect(queryCelebration()).toBeNull();
    });

    it('precedes the first permission prompt, and the alert follows the prompt', async () => {
        const phone = await endLiveGameAsWin(({ push, foreground }) => {
            push.permission = 'undetermined';
            foreground.setValue(true);
        });
        expect(screen.queryByRole('button', { name: 'Turn on notifications' })).not.toBeOnTheScreen();
        await advanceTime(CELEBRATION_DURATION_MS);

        await pressButton('Turn on notifications');

        expect(phone.push.deliverDueNotifications()).toMatchObject([EXPECTED_ALERT]);
    });
});

describe('a later shutout', () => {
    it('has its own card although it earns no badge', async () => {
        const { phone, deviceSecret, games } = seedGoaltender([buildGame(buildShots(3, 0)), buildGame(buildShots(5, 0))]);
        await renderApp(phone, { deviceSecret, url: `/game/${games[1].id}` });

        await pressButton('Share Shutout');

        expect(screen.getByLabelText('Badge card: Shutout. Demo Goalie. 5 saves on 5 shots. October 2, 2026')).toBeOnTheScreen();
    });
});
