import type { Session } from '@creasebook/shared';

import type { NewProfile } from './types';
import { hasErrorCode, sendRequest } from '../../services/api';
import type { Services } from '../../services/types';

/** An unknown `deviceSecret` creates an account only when `profile` is given. */
export function createSession({ deviceName, network }: Services, deviceSecret: string, profile?: NewProfile): Promise<Session> {
    return sendRequest(network, { method: 'POST', url: '/auth/session', data: { deviceSecret, deviceName, profile } });
}

/** Returns null when the server does not know `deviceSecret`. Never creates an account. */
export async function findSession(services: Services, deviceSecret: string): Promise<Session | null> {
    try {
        return await createSession(services, deviceSecret);
    } catch (error) {
        if (hasErrorCode(error, 'unknown_device')) {
            return null;
        }
        throw error;
    }
}
