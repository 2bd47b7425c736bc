import { type GameFormat, getRegulationMinutes } from '@creasebook/shared';
import { range, uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../formatting';
import { spacing } from '../../styles';
import { ChoiceChip } from '../common';

interface MinutesShortcutsProps {
    format: GameFormat;
    minutes: number | null;
    onSelect: (minutes: number) => void;
}

export function MinutesShortcuts({ format, minutes, onSelect }: MinutesShortcutsProps): ReactElement {
    const shortcuts = [
        { label: 'Full game', minutes: getRegulationMinutes(format) },
        { label: 'Half', minutes: getRegulationMinutes(format) / 2 },
        ...range(1, format.periodCount).map((count) => ({
            label: formatCount(count, 'period'),
            minutes: count * format.periodLengthMin,
        })),
    ];

    return (
        <View style={styles.shortcuts}>
            {uniqBy(shortcuts, (shortcut) => shortcut.minutes).map((shortcut) => (
                <ChoiceChip
                    key={shortcut.label}
                    label={shortcut.label}
                    selected={shortcut.minutes === minutes}
                    onPress={() => onSelect(shortcut.minutes)}
                    style={styles.chip}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
