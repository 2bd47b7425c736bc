import { screen } from '@testing-library/react-native';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import { renderGameScreen, renderLiveRink } from '../../../../test/gameScreens';
import { enterText, pressButton, pressControl } from '../../../../test/renderApp';
import { LIVE_GAME } from '../../../../test/singleGameCareer';

const renderEndGame = (options = {}) => renderGameScreen('/end', { ...LIVE_GAME, shotEvents: buildShots(3, 0), ...options });

async function finishGameAsWin() {
    await pressControl('radio', 'Win');
    await pressButton('Finish game');
}

it('ends the game with the regulation minutes', async () => {
    const { getGame } = await renderEndGame();

    await finishGameAsWin();

    expect(getGame()).toMatchObject({ status: 'final', result: 'win', minutesPlayed: 45 });
});

it('leads from the rink to Game Summary', async () => {
    await renderLiveRink();

    await pressButton('End game');
    await finishGameAsWin();

    expect(screen.getByText('Win · Sat, Jan 16 · 45 of 45 min')).toBeOnTheScreen();
});

it('returns from Game Summary to Home, not to the rink', async () => {
    const { getPathname } = await renderLiveRink();
    await pressButton('Back');
    await pressButton('Resume game');
    await pressButton('End game');
    await finishGameAsWin();

    await pressButton('Back');

    expect(getPathname()).toBe('/home');
});

it('requires a result', async () => {
    const { getGame } = await renderEndGame();

    await pressButton('Finish game');

    expect(screen.getByText('Choose the team’s result')).toBeOnTheScreen();
    expect(getGame().status).toBe('live');
});

describe('minutes played', () => {
    it.each([
        ['450', 'Minutes can’t be more than 240'],
        ['-5', 'Minutes can’t be negative'],
        ['', 'Enter the minutes played'],
        ['22:75', 'Enter minutes like 45, 22.5 or 22:30'],
    ])('refuses "%s" with the reason', async (text, expectedMessage) => {
        const { getGame } = await renderEndGame();

        await enterText('Minutes played', text);
        await finishGameAsWin();

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(getGame().status).toBe('live');
    });

    it.each([
        ['48', 48],
        ['22:30', 22.5],
        ['22,5', 22.5],
    ])('stores "%s" as %d', async (text, expectedMinutes) => {
        const { getGame } = await renderEndGame();

        await enterText('Minutes played', text);
        await finishGameAsWin();

        expect(getGame().minutesPlayed).toBe(expectedMinutes);
    });

    it.each([
        ['Half', '22:30'],
        ['2 periods', '30'],
    ])('is set by the shortcut "%s"', async (label, expectedText) => {
        await renderEndGame();

        await pressControl('checkbox', label);

        expect(screen.getByLabelText('Minutes played')).toHaveDisplayValue(expectedText);
    });

    it('follows a corrected period length for a full game', async () => {
        const { getGame } = await renderEndGame();

        await enterText('Period length (min)', '12');
        await finishGameAsWin();

        expect(getGame()).toMatchObject({ periodLengthMin: 12, minutesPlayed: 36 });
    });

    it('keeps typed minutes when the period length changes', async () => {
        await renderEndGame();

        await enterText('Minutes played', '20');
        await enterText('Period length (min)', '12');

        expect(screen.getByLabelText('Minutes played')).toHaveDisplayValue('20');
    });
});

describe('hints', () => {
    it('points out a loss with no goals', async () => {
        await renderEndGame();

        await pressControl('radio', 'Loss');

        expect(screen.getByText(/loss with no goals/)).toBeOnTheScreen();
    });

    it('accepts a loss with no goals despite the hint', async () => {
        const { getGame } = await renderEndGame();

        await pressControl('radio', 'Loss');
        await pressButton('Finish game');

        expect(getGame().result).toBe('loss');
    });

    it('points out the periods with no shots', async () => {
        await renderEndGame({ shotEvents: [buildShot({ period: '2' })] });

        expect(screen.getByText('No shots are logged in P1 and P3.')).toBeOnTheScreen();
    });
});
