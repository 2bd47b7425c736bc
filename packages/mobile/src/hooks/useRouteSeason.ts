import type { Season } from '@creasebook/shared';
import { useLocalSearchParams } from 'expo-router';

import { useCurrentUser } from './useCurrentUser';
import { useAppSelector } from '../state/hooks';
import { selectSeason } from '../state/records';

/** Returns the active profile's own season that the route's `id` parameter names. */
export function useRouteSeason(): Season | undefined {
    const { id } = useLocalSearchParams<{ id: string }>();
    const ownerId = useCurrentUser().id;
    return useAppSelector((state) => selectSeason(state, ownerId, id));
}
