import type { Game } from '@creasebook/shared';

import { formatInlineStartTime } from '../components/games/gameDescriptions';
import { formatMatchup } from '../formatting';
import { useConfirmation } from './useConfirmation';
import { useAppDispatch } from '../state/hooks';
import { startGame, updateGame } from '../state/records';

const EARLY_START_THRESHOLD_MS = 60 * 60 * 1000;

/**
 * Returns a function that makes a scheduled game live, and resolves to false if the user declines to start it early.
 * An early start moves `startAt` to the current time, because a live game is stale on any day but its own.
 */
export function useStartGame(): (game: Game) => Promise<boolean> {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();

    return async function confirmAndStartGame(game) {
        const isEarly = game.status === 'scheduled' && Date.parse(game.startAt) - Date.now() > EARLY_START_THRESHOLD_MS;
        if (isEarly) {
            const isConfirmed = await requestConfirmation({
                title: 'Start this game early?',
                message: `The game ${formatMatchup(game)} is set for ${formatInlineStartTime(game, new Date())}. Its start time will change to now.`,
                confirmLabel: 'Start now',
                cancelLabel: 'Not yet',
            });
            if (!isConfirmed) {
                return false;
            }
            dispatch(updateGame(game.id, { startAt: new Date().toISOString() }));
        }
        dispatch(startGame(game.id));
        return true;
    };
}
