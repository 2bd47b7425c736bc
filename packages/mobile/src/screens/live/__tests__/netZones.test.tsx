import { screen } from '@testing-library/react-native';

import { logShot, renderLiveRink } from '../../../../test/gameScreens';
import { pressButton, pressControl } from '../../../../test/renderApp';

const PROMPT = 'Where did it go in?';

async function renderNetZonePrompt(options = {}) {
    const app = await renderLiveRink(options);
    await logShot('Goal');
    return app;
}

it('stores the tapped zone', async () => {
    const { getGame } = await renderNetZonePrompt();

    await pressControl('checkbox', 'Glove high');

    expect(getGame().shotEvents).toMatchObject([{ outcome: 'goal', netZone: 'glove_high' }]);
});

it.each([
    ['left', 'glove_high'],
    ['right', 'blocker_high'],
])('draws the right half of the net for catchingHand=%s as %s', async (catchingHand, expectedZone) => {
    await renderNetZonePrompt({ catchingHand });

    expect(screen.getByTestId(expectedZone)).toHaveStyle({ left: '50%' });
});

it('keeps the goal with no zone after Skip', async () => {
    const { getGame } = await renderNetZonePrompt();

    await pressButton('Skip');

    expect(getGame().shotEvents).toMatchObject([{ outcome: 'goal', netZone: null }]);
});

it('accepts the next shot while the prompt is unanswered', async () => {
    const { getGame } = await renderNetZonePrompt();
    expect(screen.getByText(PROMPT)).toBeOnTheScreen();

    await logShot('Save');

    expect(getGame().shotEvents.map((shot) => shot.outcome)).toEqual(['goal', 'save']);
});

it.each([
    ['Glove high', 'checkbox'],
    ['Skip', 'button'],
    ['Undo', 'button'],
] as const)('closes the prompt after "%s"', async (label, role) => {
    await renderNetZonePrompt();

    await pressControl(role, label);

    expect(screen.queryByText(PROMPT)).toBeNull();
});
