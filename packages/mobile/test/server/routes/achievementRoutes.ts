import { omit } from 'es-toolkit';

import { listReaderIds } from '../access';
import { createListResponse } from '../http';
import type { AlertRow, InMemoryDatabase } from '../InMemoryDatabase';
import { requireReadableOwnerId } from './requireReadableOwnerId';
import type { Routes } from './types';

const ALERT_LIFETIME_MS = 7 * 24 * 3_600_000;

function isAlertCurrent(database: InMemoryDatabase, alert: AlertRow): boolean {
    return (
        Date.parse(alert.createdAt) > Date.now() - ALERT_LIFETIME_MS &&
        !alert.isWithdrawn &&
        listReaderIds(database, alert.ownerId).includes(alert.recipientId)
    );
}

export const achievementRoutes: Routes = {
    'GET /achievements': (context) =>
        createListResponse(context.request, context.database.achievementsByOwnerId.get(requireReadableOwnerId(context)) ?? []),

    'GET /alerts': ({ database, request, user }) => {
        const results = [...database.alertsByKey.values()]
            .filter((alert) => alert.recipientId === user.id && isAlertCurrent(database, alert))
            .map((alert) => ({
                ...omit(alert, ['recipientId', 'isWithdrawn']),
                ownerName: database.users.get(alert.ownerId)?.displayName,
            }));
        return createListResponse(request, results.reverse());
    },
};
