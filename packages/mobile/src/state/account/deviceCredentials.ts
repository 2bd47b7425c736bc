import type { DeviceCredential } from '@creasebook/shared';

import { hasErrorCode } from '../../services/api';
import { requestApi, requestList } from '../session';
import type { AppThunk } from '../types';

export function fetchDeviceCredentials(userId: string): AppThunk<Promise<DeviceCredential[]>> {
    return requestList(userId, '/me/credentials');
}

/** Signs another device out. A credential that is already gone counts as deleted. */
export function deleteDeviceCredential(userId: string, credentialId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        try {
            await dispatch(requestApi(userId, { method: 'DELETE', url: `/me/credentials/${credentialId}` }));
        } catch (error) {
            if (!hasErrorCode(error, 'not_found')) {
                throw error;
            }
        }
    };
}
