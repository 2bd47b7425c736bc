import type { GameWithShots } from '@creasebook/shared';
import { buildCareer } from '@creasebook/shared/src/__tests__/builders';

import { TestPhone } from '../../../../test/TestPhone';

/** Creates a phone and a goaltender with one game a day from October 1, 2026 at noon, and sets the clock to `localTime`. */
export function seedGoaltender(seasonGames: GameWithShots[], localTime = '2026-10-01T13:00') {
    jest.useFakeTimers({ now: new Date(localTime) });
    const phone = new TestPhone();
    const { user, deviceSecret } = phone.server.seedAccount();
    const career = buildCareer({ 2026: seasonGames });
    phone.server.seedRecords(user.id, career);
    return { phone, user, deviceSecret, games: career.games };
}
