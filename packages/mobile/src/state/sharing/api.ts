import type { Relation, ShareLink } from '@creasebook/shared';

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

export function deleteShareLink(userId: string, linkId: string): AppThunk<Promise<void>> {
    return requestApi(userId, { method: 'DELETE', url: `/shares/${linkId}` });
}
