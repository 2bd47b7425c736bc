import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildShots } from '../../../../../shared/src/__tests__/builders';
import { getTotals, renderGameScreen } from '../../../../test/gameScreens';
import { advanceTime, pressButton, restartApp } from '../../../../test/renderApp';
import { recordShots } from '../../../state/records';

const SYNC_DELAY_MS = 5_000;

/** This phone logs `ownShots` offline while another phone uploads `otherShots`, and then reconnects. */
async function renderSummaryOfTwoLogs(ownShots, otherShots) {
    const app = await renderGameScreen('');
    const { phone, store, owner, gameId } = app;
    const deviceId = randomUUID();
    await act(async () => {
        phone.goOffline();
        store.dispatch(recordShots(gameId, ownShots));
        phone.server.seedRecords(owner.user.id, {
            shots: otherShots.map((shot) => ({ ...shot, id: randomUUID(), gameId, deviceId })),
        });
        phone.goOnline();
    });
    await advanceTime(SYNC_DELAY_MS);
    return app;
}

describe('two parents who each logged the same 25-shot game offline', () => {
    const buildLog = (goalCount) => [...buildShots(10, 0), ...buildShots(15 - goalCount, goalCount, { period: '2' })];
    const renderDuplicatedGame = () => renderSummaryOfTwoLogs(buildLog(1), buildLog(2));

    it('are shown both counts', async () => {
        await renderDuplicatedGame();

        expect(screen.getByText('Two phones logged P1 and P2')).toBeOnTheScreen();
        expect(screen.getByText('This phone: 25 shots, 1 goal\nThe other phone: 25 shots, 2 goals')).toBeOnTheScreen();
    });

    it.each([
        ['Keep this phone’s shots', 1],
        ['Keep the other phone’s shots', 2],
    ])('have 25 shots on the server after "%s"', async (label, expectedGoalCount) => {
        const { phone, owner } = await renderDuplicatedGame();

        await pressButton(label);
        await pressButton('Delete');
        await advanceTime(SYNC_DELAY_MS);

        expect(phone.server.listGames(owner.user.id)).toMatchObject([{ shots: 25, goalsAgainst: expectedGoalCount }]);
        expect(screen.queryByText(/^Two phones/)).toBeNull();
    });

    it('are not asked again after keeping both', async () => {
        const { phone, url } = await renderDuplicatedGame();

        await pressButton('Keep both');
        await restartApp(phone, { url });

        expect(getTotals()).toContain('Shots: 50');
        expect(screen.queryByText(/^Two phones/)).toBeNull();
    });
});

it('keeps the shots of a period that only the other phone logged', async () => {
    await renderSummaryOfTwoLogs(buildShots(5, 0), [...buildShots(4, 0), ...buildShots(7, 0, { period: '2' })]);

    await pressButton('Keep this phone’s shots');
    await pressButton('Delete');

    expect(getTotals()).toContain('Shots: 12');
});
