import type { Relation, ShareLink } from '@creasebook/shared';
import { groupBy, uniqBy } from 'es-toolkit';

export type LinkState = ShareLink['status'] | 'expired';

export const RELATION_LABELS: Record<Relation, string> = { parent: 'Parent', coach: 'Coach', trainer: 'Trainer' };

export function getLinkState(link: ShareLink, now: Date): LinkState {
    return link.status === 'pending' && Date.parse(link.expiresAt) <= now.getTime() ? 'expired' : link.status;
}

/** Returns the owner's rows: active, pending, expired, then revoked. A viewer appears once, and a revoked unused code not at all. */
export function listVisibleLinks(links: readonly ShareLink[], now: Date): ShareLink[] {
    const { active = [], pending = [], expired = [], revoked = [] } = groupBy(links, (link) => getLinkState(link, now));
    const formerViewerLinks = revoked.filter((link) => link.viewerId !== null);
    return uniqBy([...active, ...pending, ...expired, ...formerViewerLinks], (link) => link.viewerId ?? link.id);
}
