import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { addGame, addSaves, addSeason, type HeadlessPhone, installFakeClock, startTwoPhonesWithGame } from '../../../../test/sync';
import { deleteGame, deleteSeason, updateGame } from '../../../state/records';

type TwoPhones = Awaited<ReturnType<typeof startTwoPhonesWithGame>>;

installFakeClock();

/** Lets phone A sync first after `makeChanges`, then opens the app on phone B. */
async function renderAfterChanges(makeChanges: (phones: TwoPhones) => void, url = '/sync-problems') {
    const phones = await startTwoPhonesWithGame();
    makeChanges(phones);
    await phones.phoneA.sync();
    phones.phoneB.createProcess();
    const { getPathname } = await renderApp(phones.phoneB, { url });
    return { ...phones, getPathname };
}

async function listUploadedGames(phone: HeadlessPhone) {
    await advanceTime(300);
    return phone.serverGames;
}

function logDeletedGame({ phoneA, phoneB, gameId }: TwoPhones) {
    phoneA.dispatch(deleteGame(gameId));
    addSaves(phoneB, gameId, 12);
}

function logGameInDeletedSeason({ phoneA, phoneB, seasonId }: TwoPhones) {
    phoneA.dispatch(deleteSeason(seasonId));
    addSaves(phoneB, addGame(phoneB, seasonId, { opponent: 'Storm' }), 20);
}

it('opens from a notice on Home that names the game', async () => {
    const { getPathname } = await renderAfterChanges(logDeletedGame, '/home');
    expect(screen.getByText('vs Wolves: This game was deleted on another phone.')).toBeOnTheScreen();

    await pressButton('Review');

    expect(getPathname()).toBe('/sync-problems');
});

it('keeps a game in another season when its own was deleted', async () => {
    const { phoneA, phoneB } = await renderAfterChanges((phones) => {
        logGameInDeletedSeason(phones);
        addSeason(phones.phoneA, 'Spring');
    });

    await pressButton('Keep game');

    expect(await listUploadedGames(phoneB)).toMatchObject([{ opponent: 'Storm', shots: 20, seasonId: phoneA.seasons[0].id }]);
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

it('offers to create a season when none is left to keep the game in', async () => {
    const { getPathname } = await renderAfterChanges(logGameInDeletedSeason);

    await pressButton('Create a season');

    expect(getPathname()).toBe('/season/new');
});

it('names the shots that would be lost before it discards a game', async () => {
    const { phoneB } = await renderAfterChanges(logDeletedGame);
    await pressButton('Discard');
    expect(screen.getByText('Discard “vs Wolves” and its 12 shots?')).toBeOnTheScreen();

    await pressButton('Discard game');

    expect(await listUploadedGames(phoneB)).toEqual([]);
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

it('names the invalid field and opens the form that fixes it', async () => {
    const { getPathname, gameId } = await renderAfterChanges(({ phoneB, gameId }) =>
        phoneB.dispatch(updateGame(gameId, { opponent: '' }))
    );
    expect(screen.getByText('Check the opponent, then save again.')).toBeOnTheScreen();

    await pressButton('Fix');

    expect(getPathname()).toBe(`/game/${gameId}/edit`);
});

it('explains why a deleted game came back, until dismissed', async () => {
    await renderAfterChanges(({ phoneA, phoneB, gameId }) => {
        addSaves(phoneA, gameId, 25);
        phoneB.dispatch(deleteGame(gameId));
    });
    expect(screen.getByText(/^Another phone added shots that you hadn’t seen/)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});
