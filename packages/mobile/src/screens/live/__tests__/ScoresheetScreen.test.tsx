import { screen } from '@testing-library/react-native';

import { buildShots } from '../../../../../shared/src/__tests__/builders';
import { getTotals, renderGameScreen } from '../../../../test/gameScreens';
import { enterText, pressButton, pressControl } from '../../../../test/renderApp';
import { SCHEDULED_GAME } from '../../../../test/singleGameCareer';

const NO_LOCATION = { x: null, y: null };

async function enterCounts(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
        await enterText(label, text);
    }
}

it('finishes a scheduled game from its per-period numbers', async () => {
    await renderGameScreen('', SCHEDULED_GAME);

    await pressButton(/From scoresheet/);
    await enterCounts({ 'P1 shots': '9', 'P2 shots': '12', 'P2 goals': '2', 'P3 shots': ' 4 ' });
    await pressButton('Continue');
    await pressControl('radio', 'Win');
    await pressButton('Finish game');

    expect(getTotals()).toEqual(['Shots: 25', 'Saves: 23', 'GA: 2', 'Save %: .920']);
    expect(screen.getByText('No heat map: 25 shots with no location.')).toBeOnTheScreen();
});

it('adds missed shots with no location', async () => {
    const { getGame } = await renderGameScreen('/scoresheet', { shotEvents: buildShots(2, 0) });

    await enterCounts({ 'P1 shots': '4' });
    await pressButton('Save totals');

    expect(getGame().shotEvents.map((shot) => shot.x)).toEqual([0.5, 0.5, null, null]);
});

it('deletes only shots with no location when a total is lowered', async () => {
    const { getGame } = await renderGameScreen('/scoresheet', {
        shotEvents: [...buildShots(3, 0, NO_LOCATION), ...buildShots(2, 0)],
    });

    await enterCounts({ 'P1 shots': '2' });
    await pressButton('Save totals');

    expect(getGame().shotEvents.map((shot) => shot.x)).toEqual([0.5, 0.5]);
});

it('keeps a shot that another phone adds to an unedited period while the form is open', async () => {
    const { getGame, recordShotOnServer } = await renderGameScreen('/scoresheet');
    await enterCounts({ 'P1 shots': '2' });

    await recordShotOnServer({ ...NO_LOCATION, period: '3' });
    await pressButton('Save totals');

    expect(getGame().shotEvents.map((shot) => shot.period)).toEqual(['1', '1', '3']);
});

it('announces no shutout when the only goal moves to another period', async () => {
    const { phone, getGame } = await renderGameScreen('/scoresheet', { shotEvents: buildShots(3, 1, NO_LOCATION) });

    await enterCounts({ 'P1 shots': '3', 'P1 goals': '0', 'P2 shots': '1', 'P2 goals': '1' });
    await pressButton('Save totals');
    phone.push.deliverDueNotifications();

    expect(getGame().shotEvents.at(-1)).toMatchObject({ period: '2', outcome: 'goal' });
    expect(phone.push.deliveredNotifications).toEqual([]);
});

it.each([
    [{ 'P1 shots': '2' }, 'The rink already has 2 saves and 1 goal in this period. To go lower, change them in Shots.'],
    [{ 'P1 goals': '0' }, 'The rink already has 2 saves and 1 goal in this period. To go lower, change them in Shots.'],
    [{ 'P2 shots': '1', 'P2 goals': '2' }, 'Goals can’t be more than shots'],
    [{ 'P2 shots': '1.5' }, 'Enter a whole number'],
    [{ 'P2 goals': '-1' }, 'Enter a whole number'],
    [{ 'P2 shots': '298' }, 'A game can have up to 300 shots'],
    [{ 'P2 shots': '99999999999' }, 'A game can have up to 300 shots'],
])('refuses %j with the reason', async (textByLabel, expectedMessage) => {
    const { getGame } = await renderGameScreen('/scoresheet', { shotEvents: buildShots(2, 1) });

    await enterCounts(textByLabel);
    await pressButton('Save totals');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getGame().shots).toBe(3);
});
