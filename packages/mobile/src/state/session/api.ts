import { hasErrorCode, sendRequest } from '../../services/api';
import type { NetworkService } from '../../services/types';
import type { NewProfile, SessionResponse } from './types';

/** An unknown `deviceSecret` creates an account only when `profile` is given. */
export function createSession(network: NetworkService, deviceSecret: string, profile?: NewProfile): Promise<SessionResponse> {
    return sendRequest(network, { method: 'POST', url: '/auth/session', data: { deviceSecret, profile } });
}

/** Returns null when the server does not know `deviceSecret`. Never creates an account. */
export async function findSession(network: NetworkService, deviceSecret: string): Promise<SessionResponse | null> {
    try {
        return await createSession(network, deviceSecret);
    } catch (error) {
        if (hasErrorCode(error, 'unknown_device')) {
            return null;
        }
        throw error;
    }
}
