import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERIOD_LABELS } from '../../formatting';
import { useAppDispatch } from '../../state/hooks';
import { undoLastShot } from '../../state/records';
import { spacing } from '../../styles';
import { AppButton, showToast } from '../common';

interface RinkActionsProps {
    gameId: string;
    isFinal: boolean;
    canUndo: boolean;
}

export const RinkActions = memo(function RinkActions({ gameId, isFinal, canUndo }: RinkActionsProps): ReactElement {
    const dispatch = useAppDispatch();

    function undoShot(): void {
        const shot = dispatch(undoLastShot(gameId));
        if (shot) {
            showToast(`Removed a ${shot.outcome} from ${PERIOD_LABELS[shot.period]}`, { icon: 'undo' });
        }
    }

    return (
        <View style={styles.actions}>
            {isFinal ? (
                <AppButton variant="outlined" icon="check" label="Done" onPress={() => router.dismissTo(`/game/${gameId}`)} />
            ) : (
                <AppButton
                    variant="outlined"
                    label="End game"
                    onPress={() => router.navigate(`/game/${gameId}/end`)}
                    style={styles.endButton}
                />
            )}
            <AppButton icon="undo" label="Undo" disabled={!canUndo} onPress={undoShot} style={styles.undoButton} />
        </View>
    );
});

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    endButton: { flexShrink: 1 },
    undoButton: { minWidth: '48%' },
});
