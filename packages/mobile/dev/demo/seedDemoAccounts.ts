import { DEFAULT_GAME_FORMAT, findCurrentSeason, type Game, type Season } from '@creasebook/shared';
import moment from 'moment';

import { DEMO_GOALTENDER, DEMO_NEW_USER, DEMO_VIEWER } from './demoAccounts';
import { generateCareer } from './generateCareer';
import { type ApiSession, linkViewer, openSession, uploadCareer } from './seedClient';

const DEMO_GAME_COUNT = 34;

async function ensureCareer(session: ApiSession): Promise<Season[]> {
    const { data } = await session.client.get<{ results: Season[] }>('/seasons');
    if (data.results.length > 0) {
        return data.results;
    }
    const career = generateCareer({ ownerId: session.user.id, gameCount: DEMO_GAME_COUNT });
    await uploadCareer(session, career);
    return career.seasons;
}

async function ensureUpcomingGame(session: ApiSession, seasonId: string): Promise<void> {
    const { data } = await session.client.get<{ results: Game[] }>('/games', { params: { seasonId } });
    if (data.results.some((game) => game.status === 'scheduled' && moment().isBefore(game.startAt))) {
        return;
    }
    const startAt = moment({ hour: 16, minute: 30 }).add(2, 'days').toISOString();
    await session.client.post('/games', {
        ...DEFAULT_GAME_FORMAT,
        seasonId,
        startAt,
        opponent: 'Valley Storm',
        homeAway: 'home',
        status: 'scheduled',
    });
}

/** Creates whatever the demo accounts lack on the server at `apiUrl`. Records that a developer has edited are left unchanged. */
export async function seedDemoAccounts(apiUrl: string): Promise<void> {
    const goaltender = await openSession(apiUrl, DEMO_GOALTENDER.deviceSecret, DEMO_GOALTENDER.profile);
    const viewer = await openSession(apiUrl, DEMO_VIEWER.deviceSecret, DEMO_VIEWER.profile);
    await openSession(apiUrl, DEMO_NEW_USER.deviceSecret, DEMO_NEW_USER.profile);

    const currentSeason = findCurrentSeason(await ensureCareer(goaltender), new Date());
    if (currentSeason) {
        await ensureUpcomingGame(goaltender, currentSeason.id);
    }
    await linkViewer(goaltender, viewer, 'parent');
}
