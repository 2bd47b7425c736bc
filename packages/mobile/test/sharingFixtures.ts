import { randomUUID } from 'node:crypto';

import type { GameWithShots } from '@creasebook/shared';
import { buildShot, buildShots } from '@creasebook/shared/src/__tests__/builders';

import { buildFinalGame, buildSchedule } from './scheduleFixtures';
import type { InMemoryServer } from './server';

interface SharedGoaltenderOptions {
    /** Makes the link active. Without it, the link is a pending invite. */
    viewerId?: string;
    displayName?: string;
    games?: GameWithShots[];
}

/** Creates a goaltender with a season and a share link. The returned functions act as that goaltender's phone would. */
export function seedSharedGoaltender(server: InMemoryServer, options: SharedGoaltenderOptions = {}) {
    const { viewerId, displayName = 'Demo Goalie', games = [buildFinalGame('2027-01-09T10:00', buildShots(24, 4))] } = options;
    const { user, deviceSecret } = server.seedAccount({ displayName });
    const records = buildSchedule(games);
    server.seedRecords(user.id, records);
    const link = server.seedShareLink(user.id, viewerId ? { viewerId } : {});
    const gameId = records.games[0]?.id;

    return {
        ownerId: user.id,
        seasonId: records.seasons[0].id,
        gameId,
        deviceSecret,
        code: link.code,
        revokeLink: () => server.requestAs(user.id, `DELETE /shares/${link.id}`),
        recordSave: () => server.seedRecords(user.id, { shots: [buildShot({ id: randomUUID(), gameId })] }),
    };
}
