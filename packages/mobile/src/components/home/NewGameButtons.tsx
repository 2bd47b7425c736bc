import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { AppButton } from '../common';

export function NewGameButtons({ isEmphasized }: { isEmphasized: boolean }): ReactElement {
    return (
        <View style={styles.row}>
            <AppButton
                compact
                variant="outlined"
                icon="plus"
                label="New game"
                onPress={() => router.navigate('/game/new')}
                style={styles.button}
            />
            <AppButton
                compact
                variant={isEmphasized ? 'accent' : 'outlined'}
                icon="hockey-puck"
                label="Log game now"
                onPress={() => router.navigate('/game/now')}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minHeight: 48, paddingHorizontal: spacing.sm },
});
