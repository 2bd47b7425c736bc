import { buildCareer, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { chooseOption, enterText, pickDateTime, pressButton, pressControl } from '../../../../test/renderApp';
import { renderGoaltender } from '../../../../test/renderGoaltender';
import { buildFinalGame, buildSchedule, buildScheduledGame } from '../../../../test/scheduleFixtures';

describe('a new game', () => {
    it('saves a scheduled 3 × 15 game with the chosen opponent, time and venue', async () => {
        const { listUploaded } = await renderGoaltender('/game/new', buildSchedule([]));

        await enterText('Opponent', '  Valley Storm ');
        await pressControl('radio', 'Away');
        await pickDateTime('Date', '2027-01-23T09:15');
        await pressButton('Save game');

        expect(await listUploaded('games')).toMatchObject([
            {
                opponent: 'Valley Storm',
                homeAway: 'away',
                startAt: '2027-01-23T17:15:00.000Z',
                periodCount: 3,
                periodLengthMin: 15,
                status: 'scheduled',
            },
        ]);
    });

    it('offers to start the game, enter it afterwards or finish after saving', async () => {
        await renderGoaltender('/game/new', buildSchedule([]));

        await enterText('Opponent', 'Valley Storm');
        await pressButton('Save game');

        expect(screen.getAllByText(/^(Start game|Enter afterwards|Done)$/)).toHaveLength(3);
    });

    it('shows each error beside its field and saves nothing', async () => {
        const { listUploaded } = await renderGoaltender('/game/new', buildSchedule([]));

        await enterText('Period length (min)', '45');
        await pressButton('Save game');

        expect(screen.getByText('Enter the opponent’s name')).toBeOnTheScreen();
        expect(screen.getByText('Enter a whole number from 1 to 30')).toBeOnTheScreen();
        expect(await listUploaded('games')).toEqual([]);
    });

    it.each(["Élan d'Québec", '<b>A</b>', '=1+1', '🏒'.repeat(40)])('stores the opponent %s as typed', async (opponent) => {
        const { listUploaded } = await renderGoaltender('/game/new', buildSchedule([]));

        await enterText('Opponent', opponent);
        await pressButton('Save game');

        expect(await listUploaded('games')).toMatchObject([{ opponent }]);
    });

    it('starts from the last format used', async () => {
        const games = [
            buildFinalGame('2027-01-02T10:00', []),
            buildFinalGame('2027-01-09T10:00', [], { periodCount: 2, periodLengthMin: 22 }),
        ];
        const { listUploaded } = await renderGoaltender('/game/new', buildSchedule(games));

        await enterText('Opponent', 'Valley Storm');
        await pressButton('Save game');

        expect(await listUploaded('games')).toContainEqual(
            expect.objectContaining({ opponent: 'Valley Storm', periodCount: 2, periodLengthMin: 22 })
        );
    });

    it('fills in an earlier opponent from a suggestion', async () => {
        await renderGoaltender('/game/new', buildSchedule([buildFinalGame('2027-01-09T10:00', [])]));

        await enterText('Opponent', 'haw');
        await pressButton('Harbour Hawks');

        expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Harbour Hawks');
    });

    it('asks for a season first when there is none', async () => {
        await renderGoaltender('/game/new');

        expect(screen.getByText('Create a season first')).toBeOnTheScreen();
    });
});

describe('a game’s season', () => {
    it('follows the date into the season that contains it', async () => {
        const career = buildCareer({ 2025: [], 2026: [] });
        const { listUploaded } = await renderGoaltender('/game/new', career);

        await enterText('Opponent', 'Valley Storm');
        await pickDateTime('Date', '2026-02-07T10:00');
        await pressButton('Save game');

        expect(await listUploaded('games')).toMatchObject([{ seasonId: career.seasons[0].id }]);
    });

    it('keeps a 19:30 game in Vancouver on the season’s last day in that season', async () => {
        const career = buildCareer({ 2026: [], 2027: [] });
        const { listUploaded } = await renderGoaltender('/game/new', career);

        await enterText('Opponent', 'Valley Storm');
        await pickDateTime('Date', '2027-08-31T19:30');
        await pressButton('Save game');

        expect(await listUploaded('games')).toMatchObject([
            { seasonId: career.seasons[0].id, startAt: '2027-09-01T02:30:00.000Z' },
        ]);
    });

    it.each([
        ['2027-08-31T19:30', 0],
        ['2027-09-01T10:00', 1],
    ])('shows the hint only for a date outside the season: %s', async (date, expectedHintCount) => {
        await renderGoaltender('/game/new', buildSchedule([]));

        await pickDateTime('Date', date);

        expect(screen.queryAllByText(/outside the season’s dates/)).toHaveLength(expectedHintCount);
    });

    it('allows a date outside the season', async () => {
        const { listUploaded } = await renderGoaltender('/game/new', buildSchedule([]));

        await enterText('Opponent', 'Valley Storm');
        await pickDateTime('Date', '2027-09-01T10:00');
        await pressButton('Save game');

        expect(await listUploaded('games')).toHaveLength(1);
    });
});

describe('editing a game', () => {
    async function editFinalGame() {
        const records = buildSchedule([buildFinalGame('2027-01-09T10:00', buildShots(2, 0, { period: '3' }))]);
        return renderGoaltender(`/game/${records.games[0].id}/edit`, records);
    }

    it('keeps the game final, with its result and shots', async () => {
        const { listUploaded } = await editFinalGame();

        await enterText('Opponent', 'Valley Storm');
        await pressButton('Save game');

        expect(await listUploaded('games')).toMatchObject([{ opponent: 'Valley Storm', status: 'final', result: 'win', shots: 2 }]);
    });

    it('refuses two periods while the third has shots', async () => {
        await editFinalGame();

        await chooseOption('Periods', '2 periods');
        await pressButton('Save game');

        expect(screen.getByText('Move or delete the 2 shots in P3 first')).toBeOnTheScreen();
    });
});

describe('Log game now', () => {
    it('needs only the opponent to open a live game', async () => {
        const { getPathname, listUploaded } = await renderGoaltender('/game/now', buildSchedule([]));

        await enterText('Opponent', 'Valley Storm');
        await pressButton('Start game');

        const games = await listUploaded('games');
        expect(games).toMatchObject([{ status: 'live', startAt: '2027-01-16T20:00:00.000Z' }]);
        expect(getPathname()).toBe(`/game/${games[0].id}/live`);
    });

    it('starts today’s scheduled game instead of creating another', async () => {
        const { listUploaded } = await renderGoaltender('/game/now', buildSchedule([buildScheduledGame('2027-01-16T12:15')]));

        await pressButton('Start game');

        expect(await listUploaded('games')).toMatchObject([{ opponent: 'Harbour Hawks', status: 'live' }]);
    });
});

describe('a double tap', () => {
    it.each([
        ['/game/new', 'Save game'],
        ['/game/now', 'Start game'],
    ])('creates one game from %s', async (url, buttonName) => {
        const { listUploaded } = await renderGoaltender(url, buildSchedule([]));
        await enterText('Opponent', 'Valley Storm');

        const button = screen.getByRole('button', { name: buttonName });
        fireEvent.press(button);
        fireEvent.press(button);

        expect(await listUploaded('games')).toHaveLength(1);
    });
});
