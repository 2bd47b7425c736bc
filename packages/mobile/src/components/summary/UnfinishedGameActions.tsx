import type { Game } from '@creasebook/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppButton } from '../common';

export function UnfinishedGameActions({ game, isOwner }: { game: Game; isOwner: boolean }): ReactElement {
    if (!isOwner) {
        return <AppButton variant="accent" label="Follow live" onPress={() => router.navigate(`/game/${game.id}/follow`)} />;
    }
    return (
        <View style={styles.actions}>
            <AppButton variant="outlined" label="End game" onPress={() => router.navigate(`/game/${game.id}/end`)} />
            <AppButton
                variant="accent"
                icon="play"
                label="Resume game"
                onPress={() => router.replace(`/game/${game.id}/live`)}
                style={styles.resumeButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    resumeButton: { flexGrow: 1 },
});
