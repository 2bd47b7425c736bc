import { hasErrorCode, sendRequest } from '../../services/api';
import type { Services } from '../../services/types';
import type { NewProfile, SessionResponse } from './types';

/** An unknown `deviceSecret` creates an account only when `profile` is given. */
export function createSession(
    { deviceName, network }: Services,
    deviceSecret: string,
    profile?: NewProfile
): Promise<SessionResponse> {
    return sendRequest(network, { method: 'POST', url: '/auth/session', data: { deviceSecret, deviceName, profile } });
}

/** Returns null when the server does not know `deviceSecret`. Never creates an account. */
export async function findSession(services: Services, deviceSecret: string): Promise<SessionResponse | null> {
    try {
        return await createSession(services, deviceSecret);
    } catch (error) {
        if (hasErrorCode(error, 'unknown_device')) {
            return null;
        }
        throw error;
    }
}
