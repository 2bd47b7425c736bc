import { addSaves, flushPromises, installFakeClock, startPhone } from '../../../../test/sync';

const GAME_ID = '22222222-2222-4222-8222-222222222222';

const VERSION_1_SEASONS = `{"version":1,"value":{"11111111-1111-4111-8111-111111111111":{
    "serverVersion":{"id":"11111111-1111-4111-8111-111111111111","ownerId":"OWNER_ID","name":"2026–27","startDate":"2026-09-01",
        "endDate":"2027-08-31","createdAt":"2026-09-01T00:00:00.000Z","updatedAt":"2026-09-01T00:00:00.000Z"},
    "edit":null,"isDeletedOnServer":false,"hasDeletionConflict":false,"isDeleted":false,"rejection":null}}}`;

const VERSION_1_GAME = `{"version":1,"value":{
    "serverVersion":{"id":"${GAME_ID}","ownerId":"OWNER_ID","seasonId":"11111111-1111-4111-8111-111111111111","opponent":"Wolves",
        "startAt":"2027-01-09T17:00:00.000Z","homeAway":"home","periodLengthMin":15,"periodCount":3,"status":"live","result":null,
        "minutesPlayed":null,"shots":1,"saves":1,"goalsAgainst":0,"updatedAt":"2027-01-09T17:00:00.000Z",
        "shotEvents":[{"id":"33333333-3333-4333-8333-333333333333","gameId":"${GAME_ID}","ownerId":"OWNER_ID","period":"1",
            "x":0.25,"y":0.8,"outcome":"save","shotType":"wrist","deviceId":null,
            "createdAt":"2027-01-09T17:01:00.000Z","updatedAt":"2027-01-09T17:01:00.000Z"}]},
    "edit":null,"isDeletedOnServer":false,"hasDeletionConflict":false,
    "shotEdits":{"44444444-4444-4444-8444-444444444444":{"id":"44444444-4444-4444-8444-444444444444","gameId":"${GAME_ID}",
        "ownerId":"OWNER_ID","period":"2","x":0.5,"y":0.9,"outcome":"goal","shotType":null,"deviceId":null,
        "createdAt":"2027-01-09T17:21:00.000Z","updatedAt":"2027-01-09T17:21:00.000Z"}},
    "deletedShotIds":[],"deletion":null,"rejections":{}}}`;

installFakeClock();

async function restartWithStoredGame(gameJson: string) {
    const phone = await startPhone();
    const cacheKey = `records/${phone.userId}/${phone.userId}`;
    const gameKey = `${cacheKey}/game/${GAME_ID}`;
    phone.keyValueStorage.values.set(`${cacheKey}/seasons`, VERSION_1_SEASONS.replaceAll('OWNER_ID', phone.userId));
    phone.keyValueStorage.values.set(gameKey, gameJson.replaceAll('OWNER_ID', phone.userId));
    phone.goOffline();
    await phone.restart();
    return { phone, gameKey };
}

describe('storage written in format 1', () => {
    it('loads every record, with null net zones', async () => {
        const { phone } = await restartWithStoredGame(VERSION_1_GAME);

        expect(phone.seasons).toMatchObject([{ name: '2026–27' }]);
        expect(phone.getGame(GAME_ID)?.shotEvents).toMatchObject([
            { period: '1', x: 0.25, y: 0.8, outcome: 'save', shotType: 'wrist', netZone: null },
            { period: '2', x: 0.5, y: 0.9, outcome: 'goal', shotType: null, netZone: null },
        ]);
    });

    it('uploads its pending shot', async () => {
        const { phone } = await restartWithStoredGame(VERSION_1_GAME);

        phone.goOnline();
        await flushPromises();

        expect(phone.serverGames).toMatchObject([{ saves: 1, goalsAgainst: 1 }]);
    });

    it('is rewritten in format 2 at the game’s next change', async () => {
        const { phone, gameKey } = await restartWithStoredGame(VERSION_1_GAME);

        addSaves(phone, GAME_ID, 1);
        await flushPromises();

        expect(JSON.parse(phone.keyValueStorage.values.get(gameKey)!).version).toBe(2);
    });
});

it('keeps a backup of a value in a later format instead of dropping its unknown fields', async () => {
    const { phone } = await restartWithStoredGame(VERSION_1_GAME.replace('"version":1', '"version":3'));

    expect(phone.games).toEqual([]);
    expect(phone.listStorageKeys('backup/')).toHaveLength(1);
});
