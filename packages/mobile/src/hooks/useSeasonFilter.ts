import { findCurrentSeason, type GameWithShots, type Season, sortSeasons } from '@creasebook/shared';
import { useMemo, useState } from 'react';

import { useFilteredGames } from './useFilteredGames';
import { useFocusedSelector } from './useFocusedSelector';
import type { Option } from '../components/common';
import { selectFinalGames, selectSeasons } from '../state/records';

const ALL_SEASONS: Option<string> = { value: 'all', label: 'All seasons' };

interface SeasonFilter {
    picker: { options: Option<string>[]; value: string; onChange: (value: string) => void };
    /** Undefined when all seasons are selected. */
    season: Season | undefined;
    /** The final games that match the filter. */
    games: readonly GameWithShots[];
    careerGames: readonly GameWithShots[];
    /** The seasons that have a final game, newest first. */
    playedSeasons: Season[];
}

/** Filters the owner's final games by season. Until the user chooses, it selects the current one of the played seasons. */
export function useSeasonFilter(ownerId: string): SeasonFilter {
    const storedSeasons = useFocusedSelector((state) => selectSeasons(state, ownerId));
    const careerGames = useFocusedSelector((state) => selectFinalGames(state, ownerId));
    const [chosenValue, setChosenValue] = useState<string>();

    const seasons = useMemo(() => sortSeasons(storedSeasons), [storedSeasons]);
    const playedSeasons = useMemo(() => {
        const playedSeasonIds = new Set(careerGames.map((game) => game.seasonId));
        return seasons.filter(({ id }) => playedSeasonIds.has(id));
    }, [seasons, careerGames]);
    const season =
        chosenValue === ALL_SEASONS.value
            ? undefined
            : (seasons.find(({ id }) => id === chosenValue) ?? findCurrentSeason(playedSeasons, new Date()));
    const games = useFilteredGames(careerGames, season?.id);

    const options = [ALL_SEASONS, ...seasons.map(({ id, name }) => ({ value: id, label: name }))];
    return {
        picker: { options, value: season?.id ?? ALL_SEASONS.value, onChange: setChosenValue },
        season,
        games,
        careerGames,
        playedSeasons,
    };
}
