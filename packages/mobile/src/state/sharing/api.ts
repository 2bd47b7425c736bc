import type { Relation, ShareLink } from '@creasebook/shared';

import { hasErrorCode } from '../../services/api';
import { requestApi, requestList } from '../session';
import type { AppThunk } from '../types';

export function getShareLinks(userId: string): AppThunk<Promise<ShareLink[]>> {
    return requestList(userId, '/shares');
}

export function postShareLink(userId: string, relation: Relation): AppThunk<Promise<ShareLink>> {
    return requestApi(userId, { method: 'POST', url: '/shares', data: { relation } });
}

export function postRedemption(userId: string, code: string): AppThunk<Promise<ShareLink>> {
    return requestApi(userId, { method: 'POST', url: '/shares/redeem', data: { code } });
}

/** Succeeds if `linkId` no longer exists, which is the case after the other party has deleted their account. */
export function deleteShareLink(userId: string, linkId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        try {
            await dispatch(requestApi(userId, { method: 'DELETE', url: `/shares/${linkId}` }));
        } catch (error) {
            if (!hasErrorCode(error, 'not_found')) {
                throw error;
            }
        }
    };
}
