import { z } from 'zod';

import { requireReadAccess } from '../access';
import { parseInput } from '../http';
import { idSchema } from '../schemas';
import type { RouteContext } from './types';

/** Returns the `ownerId` query parameter, which defaults to the caller. */
export function requireReadableOwnerId({ database, request, user }: RouteContext): string {
    const { ownerId } = parseInput(z.object({ ownerId: idSchema.default(user.id) }), request.query);
    requireReadAccess(database, user, ownerId);
    return ownerId;
}
