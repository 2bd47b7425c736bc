import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatMatchup } from '../../formatting';
import { useDeleteGame } from '../../hooks/useDeleteGame';
import { useAppTheme } from '../../styles';
import { BottomSheet, Icon, ListRow, RowGroup } from '../common';
import { formatGameDate } from './gameDescriptions';

export function GameActionsSheet({ game, onDismiss }: { game: Game; onDismiss: () => void }): ReactElement {
    const { colors } = useAppTheme();
    const deleteGame = useDeleteGame();

    function openEditor(): void {
        onDismiss();
        router.navigate(`/game/${game.id}/edit`);
    }

    function requestDeletion(): void {
        onDismiss();
        void deleteGame(game);
    }

    return (
        <BottomSheet title={`${formatGameDate(game.startAt)} ${formatMatchup(game)}`} onDismiss={onDismiss}>
            <RowGroup>
                <ListRow
                    title="Edit details"
                    leading={<Icon name="pencil-outline" color={colors.primary} />}
                    onPress={openEditor}
                />
                <ListRow
                    destructive
                    title="Delete game"
                    leading={<Icon name="trash-can-outline" color={colors.error} />}
                    onPress={requestDeletion}
                />
            </RowGroup>
        </BottomSheet>
    );
}
