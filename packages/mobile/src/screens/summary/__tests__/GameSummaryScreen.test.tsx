import { act, screen } from '@testing-library/react-native';

import { buildShot, buildShots } from '../../../../../shared/src/__tests__/builders';
import { getTotals, layOutRinks, logShot, renderGameScreen } from '../../../../test/gameScreens';
import { advanceTime, enterText, pressButton, pressControl } from '../../../../test/renderApp';
import { LIVE_GAME, SCHEDULED_GAME } from '../../../../test/singleGameCareer';

const renderSummary = (options = {}) => renderGameScreen('', { shotEvents: buildShots(3, 1), ...options });

describe('acceptance check 12', () => {
    it('shows a dash as the save percentage of a game with no shots', async () => {
        await renderSummary({ shotEvents: [] });

        expect(getTotals()).toEqual(['Shots: 0', 'Saves: 0', 'GA: 0', 'Save %: —']);
    });
});

describe('a final game', () => {
    it('shows the period table', async () => {
        await renderSummary();

        expect(screen.getByLabelText('P1: 4 shots, 3 saves, 1 goal, save percentage .750')).toBeOnTheScreen();
    });

    it('shows the heat map', async () => {
        await renderSummary();

        expect(screen.getByRole('heading', { name: 'Where the shots came from' })).toBeOnTheScreen();
    });

    it('limits the heat map to goals on request', async () => {
        await renderSummary({ shotEvents: [buildShot({ x: 0.2, y: 0.65 }), buildShot({ outcome: 'goal' })] });

        await pressButton('Goals only');

        expect(screen.getByRole('button', { name: /: 1 shot/ })).toHaveAccessibleName(/1 goal/);
    });

    it('shows the badges that it earned', async () => {
        await renderSummary({ shotEvents: buildShots(10, 1) });

        expect(screen.getByText('Badge earned')).toBeOnTheScreen();
    });

    it('shows goals on the net', async () => {
        await renderSummary({ shotEvents: [buildShot({ outcome: 'goal', netZone: 'five_hole' })] });

        expect(screen.getByLabelText('Five-hole: 1 goal')).toBeOnTheScreen();
    });

    it.each(["Élan d'Québec", '<b>A</b>', '=1+1', '🏒'.repeat(40)])('shows the opponent %s as typed', async (opponent) => {
        await renderSummary({ opponent });

        expect(screen.getByRole('heading', { name: `vs ${opponent}` })).toBeOnTheScreen();
    });

    it('shows an edited result and minutes', async () => {
        await renderSummary();

        await pressButton('Edit game');
        await pressButton('Result and minutes');
        await pressControl('radio', 'Tie');
        await enterText('Minutes played', '30');
        await pressButton('Save changes');

        expect(screen.getByText('Tie · Sat, Jan 16 · 30 of 45 min')).toBeOnTheScreen();
    });

    it('stays final while its shots are edited', async () => {
        const { getGame } = await renderSummary();

        await pressButton('Edit game');
        await pressButton('Shots on the rink');
        layOutRinks();
        await logShot('Save');
        expect(getGame().status).toBe('final');
        await pressButton('Done');

        expect(screen.getByLabelText('P1: 5 shots, 4 saves, 1 goal, save percentage .800')).toBeOnTheScreen();
    });

    it('is deleted after a confirmation that names its shots', async () => {
        const { getGame, getPathname } = await renderSummary();

        await pressButton('Edit game');
        await pressButton(/Delete game/);
        expect(screen.getByText('Delete the game vs Harbour Hawks and its 4 shots?')).toBeOnTheScreen();
        await pressButton('Delete');

        expect(getGame()).toBeUndefined();
        expect(getPathname()).toBe('/home');
    });

    it('is replaced by the not-found screen when another phone deletes it', async () => {
        const { phone, owner, gameId } = await renderSummary();

        await act(async () => phone.server.requestAs(owner.user.id, `DELETE /games/${gameId}`));
        await advanceTime();

        expect(screen.getByText('This game isn’t here')).toBeOnTheScreen();
    });
});

describe('a game that is not final', () => {
    it('starts when it is scheduled', async () => {
        const { gameId, getGame, getPathname } = await renderGameScreen('', SCHEDULED_GAME);

        await pressButton('Start game');

        expect(getGame().status).toBe('live');
        expect(getPathname()).toBe(`/game/${gameId}/live`);
    });

    it.each([
        ['Resume game', false, 'live'],
        ['Follow live', true, 'follow'],
    ])('offers "%s" when it is live and isViewer=%s', async (label, isViewer, expectedSegment) => {
        const { gameId, getPathname } = await renderSummary({ ...LIVE_GAME, isViewer });

        await pressButton(label);

        expect(getPathname()).toBe(`/game/${gameId}/${expectedSegment}`);
    });
});

it('shows a viewer a new shot by the next poll when the socket loses its notification', async () => {
    const { phone, recordShotOnServer } = await renderSummary({ ...LIVE_GAME, isViewer: true });
    phone.server.changeListeners.clear();

    await recordShotOnServer();
    await advanceTime(30_000);

    expect(getTotals()).toContain('Shots: 5');
});

it.each([SCHEDULED_GAME, LIVE_GAME, { status: 'final' }])(
    'gives a viewer no owner control for a $status game',
    async (gameFields) => {
        await renderGameScreen('', { ...gameFields, isViewer: true });

        expect(screen.getByRole('heading', { name: 'vs Harbour Hawks' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Edit|menu|Start|Resume|End game|scoresheet|On the rink/ })).toBeNull();
    }
);
