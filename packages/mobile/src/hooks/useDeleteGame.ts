import type { Game } from '@creasebook/shared';

import { showToast } from '../components/common';
import { formatCount, formatDate, formatMatchup } from '../formatting';
import { useConfirmation } from './useConfirmation';
import { useAppDispatch } from '../state/hooks';
import { deleteGame } from '../state/records';

/** Returns a function that asks before it deletes a game, and resolves to whether it did. */
export function useDeleteGame(): (game: Game) => Promise<boolean> {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();

    return async function confirmAndDeleteGame(game) {
        const shotClause = game.shots > 0 ? ` and its ${formatCount(game.shots, 'shot')}` : '';
        const recalculationClause = game.status === 'final' ? ' Statistics and badges will be recalculated without it.' : '';
        const isConfirmed = await requestConfirmation({
            title: `Delete the game ${formatMatchup(game)}${shotClause}?`,
            message: `Its date is ${formatDate(game.startAt)}.${recalculationClause} This can’t be undone.`,
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (isConfirmed) {
            dispatch(deleteGame(game.id));
            showToast('Game deleted');
        }
        return isConfirmed;
    };
}
