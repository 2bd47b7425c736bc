import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppButton } from './AppButton';
import { spacing } from '../../styles';

interface SectionHeaderProps {
    title: string;
    action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
    return (
        <View style={styles.header}>
            <Text variant="titleMedium" role="heading" style={styles.title}>
                {title}
            </Text>
            {action && <AppButton compact variant="text" {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    action: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
