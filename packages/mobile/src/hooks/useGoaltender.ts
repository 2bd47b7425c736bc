import { createContext, useContext } from 'react';

import { useCurrentUser } from './useCurrentUser';
import type { Goaltender } from '../state/sharing';

/** Provided by `ViewerAccessGate`. */
export const ViewedGoaltenderContext = createContext<Goaltender | null>(null);

/** Returns whose records a tab shows: the goaltender that a viewer has opened, otherwise the active profile. */
export function useGoaltender(): Goaltender & { isViewed: boolean } {
    const { id, displayName, catchingHand } = useCurrentUser();
    const viewedGoaltender = useContext(ViewedGoaltenderContext);
    return viewedGoaltender ? { ...viewedGoaltender, isViewed: true } : { ownerId: id, displayName, catchingHand, isViewed: false };
}
