import type { User } from '@creasebook/shared';

import { profileReceived, requestApi } from '../session';
import type { AppThunk } from '../types';

export interface EmailCodes {
    code: string;
    /** The code sent to the address that is being replaced. */
    currentEmailCode?: string;
}

export function requestEmailVerification(userId: string, email: string): AppThunk<Promise<void>> {
    return requestApi(userId, { method: 'POST', url: '/me/email', data: { email } });
}

export function verifyEmail(userId: string, codes: EmailCodes): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const user = await dispatch(requestApi<User>(userId, { method: 'POST', url: '/me/email/verify', data: codes }));
        dispatch(profileReceived({ user }));
    };
}
