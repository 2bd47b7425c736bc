import type { GameWithShots, Season } from '@creasebook/shared';

import { advanceTime, renderApp } from './renderApp';
import { GAME_DAY_NOON } from './scheduleFixtures';
import { TestPhone } from './TestPhone';

/** Opens `url` at `GAME_DAY_NOON` as a goaltender who owns `records`. */
export async function renderGoaltender(url: string, records: { seasons?: Season[]; games?: GameWithShots[] } = {}) {
    jest.useFakeTimers({ now: GAME_DAY_NOON });
    const phone = new TestPhone();
    const { user, deviceSecret } = phone.server.seedAccount();
    phone.server.seedRecords(user.id, records);

    /** Waits for the pending upload, then returns the server's records. */
    async function listUploaded(collection: 'seasons' | 'games') {
        await advanceTime(1_000);
        return phone.server.requestAs(user.id, `GET /${collection}`).body.results;
    }

    return { phone, user, listUploaded, ...(await renderApp(phone, { deviceSecret, url })) };
}
