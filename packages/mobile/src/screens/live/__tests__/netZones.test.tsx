import { screen } from '@testing-library/react-native';

import { logShot, renderGameScreen } from '../../../../test/gameScreens';
import { pressButton, pressControl } from '../../../../test/renderApp';
import { LIVE_GAME } from '../../../../test/singleGameCareer';

const PROMPT = 'Where did it go in?';

async function renderAfterGoal(options = {}) {
    const app = await renderGameScreen('/live', { ...LIVE_GAME, ...options });
    await logShot('Goal');
    return app;
}

it('stores the tapped zone and closes the prompt', async () => {
    const { getGame } = await renderAfterGoal();

    await pressControl('checkbox', 'Glove high');

    expect(getGame().shotEvents).toMatchObject([{ outcome: 'goal', netZone: 'glove_high' }]);
    expect(screen.queryByText(PROMPT)).toBeNull();
});

it.each([
    ['left', 'glove_high'],
    ['right', 'blocker_high'],
])('draws the right half of the net for catchingHand=%s as %s', async (catchingHand, expectedZone) => {
    await renderAfterGoal({ catchingHand });

    expect(screen.getByTestId(expectedZone)).toHaveStyle({ left: '50%' });
});

it('keeps the goal with no zone after Skip', async () => {
    const { getGame } = await renderAfterGoal();

    await pressButton('Skip');

    expect(getGame().shotEvents).toMatchObject([{ outcome: 'goal', netZone: null }]);
    expect(screen.queryByText(PROMPT)).toBeNull();
});

it('accepts the next shot while the prompt is unanswered', async () => {
    const { getGame } = await renderAfterGoal();
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();

    await logShot('Save');

    expect(getGame().shotEvents.map((shot) => shot.outcome)).toEqual(['goal', 'save']);
});

it('closes the prompt when the goal is undone', async () => {
    await renderAfterGoal();

    await pressButton('Undo');

    expect(screen.queryByText(PROMPT)).toBeNull();
});
