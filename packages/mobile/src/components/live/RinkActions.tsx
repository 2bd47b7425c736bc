import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppButton } from '../common';

export function RinkActions({ game, onUndo }: { game: Game; onUndo: () => void }): ReactElement {
    return (
        <View style={styles.actions}>
            {game.status === 'final' ? (
                <AppButton variant="outlined" icon="check" label="Done" onPress={() => router.dismissTo(`/game/${game.id}`)} />
            ) : (
                <AppButton
                    variant="outlined"
                    label="End game"
                    onPress={() => router.navigate(`/game/${game.id}/end`)}
                    style={styles.endButton}
                />
            )}
            <AppButton icon="undo" label="Undo" disabled={game.shots === 0} onPress={onUndo} style={styles.undoButton} />
        </View>
    );
}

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
