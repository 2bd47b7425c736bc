import { SHOT_TYPES, type ShotType } from '@creasebook/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from './ChipRow';
import { SHOT_TYPE_LABELS } from '../../formatting';
import { spacing } from '../../styles';
import { ChoiceChip } from '../common';

interface ShotTypeChipsProps {
    /** A `row` scrolls horizontally; a `grid` wraps. */
    layout: 'row' | 'grid';
    value: ShotType | null;
    onChange: (value: ShotType | null) => void;
}

/** Each column fits its longer label, so that the two rows align. With larger text the chips widen and wrap. */
const GRID_COLUMN_WIDTHS = ['23%', '21%', '24.5%', '27%'] as const;

/** Pressing the selected type clears it. `children` are shown before the chips. */
export function ShotTypeChips({ layout, value, onChange, children }: PropsWithChildren<ShotTypeChipsProps>): ReactElement {
    const content = (
        <>
            {children}
            {SHOT_TYPES.map((shotType, index) => (
                <ChoiceChip
                    key={shotType}
                    label={SHOT_TYPE_LABELS[shotType]}
                    selected={shotType === value}
                    onPress={() => onChange(shotType === value ? null : shotType)}
                    style={
                        layout === 'grid' && [styles.gridChip, { minWidth: GRID_COLUMN_WIDTHS[index % GRID_COLUMN_WIDTHS.length] }]
                    }
                />
            ))}
        </>
    );

    return layout === 'grid' ? <View style={styles.grid}>{content}</View> : <ChipRow>{content}</ChipRow>;
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    gridChip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
