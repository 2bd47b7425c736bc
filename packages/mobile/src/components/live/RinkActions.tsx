import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppButton } from '../common';

interface RinkActionsProps {
    gameId: string;
    isFinal: boolean;
    canUndo: boolean;
    onUndo: () => void;
}

export const RinkActions = memo(function RinkActions({ gameId, isFinal, canUndo, onUndo }: RinkActionsProps): ReactElement {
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
            <AppButton icon="undo" label="Undo" disabled={!canUndo} onPress={onUndo} style={styles.undoButton} />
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
