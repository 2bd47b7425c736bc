import { CATCHING_HANDS, type CatchingHand, RELATIONS, type ShareLink } from '@creasebook/shared';
import { z } from 'zod';

const shareLinkSchema: z.ZodType<ShareLink> = z.object({
    id: z.string(),
    ownerId: z.string(),
    ownerName: z.string(),
    ownerCatchingHand: z.enum(CATCHING_HANDS),
    viewerId: z.string().nullable(),
    viewerName: z.string().nullable(),
    relation: z.enum(RELATIONS),
    code: z.string(),
    status: z.enum(['pending', 'active', 'revoked']),
    expiresAt: z.string(),
});

export const userSharingSchema = z.object({
    /** A goaltender's own links in every status, or a viewer's active links. Newest first. */
    links: z.array(shareLinkSchema),
    /** A viewer's links that ended without an action on this phone, until the viewer dismisses the notice. */
    lostLinks: z.array(shareLinkSchema),
});

export type UserSharing = z.infer<typeof userSharingSchema>;

/** The owner of the records that a screen shows. */
export interface Goaltender {
    ownerId: string;
    displayName: string;
    catchingHand: CatchingHand;
}
