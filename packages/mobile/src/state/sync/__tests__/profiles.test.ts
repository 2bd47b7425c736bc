import {
    addGame,
    addSaves,
    flushPromises,
    installFakeClock,
    startPhoneWithGame,
    startTwoPhonesWithGame,
} from '../../../../test/sync';
import { signedOut } from '../../session';

installFakeClock();

it('uploads the changes of a profile that is no longer the active one', async () => {
    const { phone, gameId } = await startPhoneWithGame();
    const firstUserId = phone.userId;
    addSaves(phone, gameId, 1);
    await phone.signIn(phone.server.seedAccount().deviceSecret);

    await phone.restart();

    expect(phone.server.listGames(firstUserId)).toMatchObject([{ shots: 1 }]);
    expect(phone).toMatchObject({ games: [], serverGames: [] });
});

it('ignores a response that arrives after a sign-out and another sign-in', async () => {
    const { phoneA, phoneB, gameId } = await startTwoPhonesWithGame();
    addSaves(phoneB, gameId, 1);
    await phoneB.sync();
    const hold = phoneA.network.holdNextResponse('POST /sync');
    await phoneA.sync();
    phoneA.dispatch(signedOut({ userId: phoneA.userId, reason: 'requested' }));
    await phoneA.signIn(phoneA.server.seedAccount().deviceSecret);

    await hold.release();
    await flushPromises();

    expect(phoneA.games).toEqual([]);
    expect(phoneA.listStorageKeys(`records/${phoneB.userId}`)).toEqual([]);
});

it('keeps only the games with pending changes at sign-out', async () => {
    const { phone, seasonId } = await startPhoneWithGame();
    const { userId } = phone;
    const pendingGameId = addGame(phone, seasonId);

    phone.dispatch(signedOut({ userId, reason: 'requested' }));
    await flushPromises();

    expect(phone.listStorageKeys('records/')).toEqual([`records/${userId}/${userId}/game/${pendingGameId}`]);
});

it.each([1, 2, 3, 4])('downloads every record again if the app stops after %i writes of a sign-out', async (writeCount) => {
    const { phone, seasonId, gameId } = await startPhoneWithGame();
    phone.remainingWriteCount = writeCount;
    phone.dispatch(signedOut({ userId: phone.userId, reason: 'requested' }));
    await phone.restart();

    await phone.signIn(phone.deviceSecret);

    expect(phone).toMatchObject({ seasons: [{ id: seasonId }], games: [{ id: gameId }] });
});

it('removes every key of a deleted account, backups included', async () => {
    const { phone, gameId } = await startPhoneWithGame();
    const { userId } = phone;
    addSaves(phone, gameId, 1);
    phone.keyValueStorage.values.set(`backup/1/records/${userId}/${userId}/seasons`, '{');

    phone.dispatch(signedOut({ userId, reason: 'deleted' }));
    await flushPromises();

    expect(phone.listStorageKeys('').filter((key) => key.includes(userId))).toEqual([]);
});
