import { seedFinalGame, startSignedInStore } from '../../../../test/accountFixtures';
import { buildLiveGame, GAME_DAY_NOON } from '../../../../test/scheduleFixtures';
import { seedSharedGoaltender } from '../../../../test/sharingFixtures';
import { TestPhone } from '../../../../test/TestPhone';
import { selectGames } from '../../records';
import { signedOut } from '../../session';
import { redeemInvite } from '../../sharing';

const listOpenSockets = (phone) => phone.network.sockets.filter((socket) => !socket.isClosed);

async function followLiveGame() {
    const phone = new TestPhone();
    const { store, user } = await startSignedInStore(phone, { role: 'viewer' });
    const { ownerId, code, recordSave } = seedSharedGoaltender(phone.server, { games: [buildLiveGame('2027-01-16T11:45', [])] });
    await store.dispatch(redeemInvite(code));
    await jest.advanceTimersByTimeAsync(0);
    return { phone, store, user, recordSave, getShotCount: () => selectGames(store.getState(), ownerId)[0].shots };
}

/** Drops the open socket and every later one, while HTTP requests still succeed. */
function blockSockets({ network }) {
    const openSocket = network.openSocket.bind(network);
    network.dropSockets();
    return jest.spyOn(network, 'openSocket').mockImplementation((url) => {
        const socket = openSocket(url);
        network.dropSockets();
        return socket;
    });
}

beforeEach(() => {
    jest.useFakeTimers({ now: GAME_DAY_NOON });
});

describe('with an open socket', () => {
    it('delivers a shot to a viewer without waiting for a timer', async () => {
        const { recordSave, getShotCount } = await followLiveGame();

        recordSave();
        await jest.advanceTimersByTimeAsync(0);

        expect(getShotCount()).toBe(1);
    });

    it('delivers a game to the owner’s other phone', async () => {
        const phone = new TestPhone();
        const { store, user } = await startSignedInStore(phone);

        seedFinalGame(phone, user.id);
        await jest.advanceTimersByTimeAsync(0);

        expect(selectGames(store.getState(), user.id)).toHaveLength(1);
    });

    it('keeps the access token out of the socket’s URL', async () => {
        const { phone } = await followLiveGame();

        expect(listOpenSockets(phone).map((socket) => socket.url)).toEqual(['wss://api.creasebook.test/ws']);
    });

    it('does not poll', async () => {
        const { phone } = await followLiveGame();
        const requestCount = phone.network.listRequests('GET /changes').length;

        await jest.advanceTimersByTimeAsync(120_000);

        expect(phone.network.listRequests('GET /changes')).toHaveLength(requestCount);
    });

    it.each(['not JSON', '{"type": "added_later"}'])('ignores the message %s', async (data) => {
        const { phone } = await followLiveGame();

        expect(() => listOpenSockets(phone)[0].onmessage({ data })).not.toThrow();
    });
});

describe('after the socket closes', () => {
    it('reconnects and reads the shot that it missed', async () => {
        const { phone, recordSave, getShotCount } = await followLiveGame();

        phone.network.dropSockets();
        recordSave();
        await jest.advanceTimersByTimeAsync(2_000);

        expect(getShotCount()).toBe(1);
    });

    it('renews an expired access token', async () => {
        const { phone } = await followLiveGame();

        phone.server.expireAccessTokens();
        listOpenSockets(phone)[0].close(4401);
        await jest.advanceTimersByTimeAsync(2_000);

        expect(listOpenSockets(phone)).toHaveLength(1);
    });

    it('polls while it cannot reconnect', async () => {
        const { phone, recordSave, getShotCount } = await followLiveGame();

        blockSockets(phone);
        recordSave();
        await jest.advanceTimersByTimeAsync(30_000);

        expect(getShotCount()).toBe(1);
    });

    it('backs off to four or five attempts in the first minute', async () => {
        const { phone } = await followLiveGame();

        const openSocket = blockSockets(phone);
        await jest.advanceTimersByTimeAsync(60_000);

        expect([4, 5]).toContain(openSocket.mock.calls.length);
    });

    it('replaces a socket that never authenticates', async () => {
        const { phone } = await followLiveGame();
        jest.spyOn(phone.network, 'openSocket').mockReturnValueOnce({ send: jest.fn(), close: jest.fn() });

        phone.network.dropSockets();
        await jest.advanceTimersByTimeAsync(21_000);

        expect(listOpenSockets(phone)).toHaveLength(1);
    });
});

describe('connection lifetime', () => {
    it('has no open socket in the background', async () => {
        const { phone } = await followLiveGame();

        phone.foreground.setValue(false);
        await jest.advanceTimersByTimeAsync(60_000);

        expect(listOpenSockets(phone)).toEqual([]);
    });

    it('reconnects at once in the foreground', async () => {
        const { phone } = await followLiveGame();

        phone.foreground.setValue(false);
        phone.foreground.setValue(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(listOpenSockets(phone)).toHaveLength(1);
    });

    it('has no open socket after a sign-out', async () => {
        const { phone, store, user } = await followLiveGame();

        store.dispatch(signedOut({ userId: user.id, reason: 'requested' }));
        await jest.advanceTimersByTimeAsync(60_000);

        expect(listOpenSockets(phone)).toEqual([]);
    });
});
