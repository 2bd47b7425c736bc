import { convertBoundsToPercentages, type HeatMapCell, RINK_VIEW_BOXES, type RinkView } from '@creasebook/shared';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { HeatMapCallout } from './HeatMapCallout';
import { HeatMapDrawing } from './HeatMapDrawing';
import { describeCellPosition, describeTotals } from '../../charts';
import { useAppTheme } from '../../styles';

interface HeatMapGridProps {
    cells: readonly HeatMapCell[];
    view: RinkView;
}

/** Extends each cell's touch area over the gap between cells. */
const CELL_GAP_HIT_SLOP = 1;

/** The heat map with a button over each cell that has a count. Pressing one toggles its totals. */
export function HeatMapGrid({ cells, view }: HeatMapGridProps): ReactElement {
    const { colors } = useAppTheme();
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const selectedCell = cells.find((cell) => cell.index === selectedIndex);

    return (
        <View style={[styles.grid, view === 'full' && styles.fullRink]}>
            <HeatMapDrawing showCounts cells={cells} view={view} />
            {cells.map((cell) => (
                <Pressable
                    key={cell.index}
                    role="button"
                    hitSlop={CELL_GAP_HIT_SLOP}
                    aria-label={`${describeCellPosition(cell)}: ${describeTotals(cell)}`}
                    onPress={() => setSelectedIndex(cell === selectedCell ? null : cell.index)}
                    style={({ pressed }) => [
                        styles.cell,
                        convertBoundsToPercentages(cell.bounds, RINK_VIEW_BOXES[view]),
                        (pressed || cell === selectedCell) && [styles.selectedCell, { borderColor: colors.save }],
                    ]}
                />
            ))}
            {selectedCell && <HeatMapCallout cell={selectedCell} viewBox={RINK_VIEW_BOXES[view]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { width: '100%', maxWidth: 520, alignSelf: 'center' },
    // The narrowest rink whose columns are 44 points wide, which keeps the whole rink near one screen tall.
    fullRink: { maxWidth: 272 },
    cell: { position: 'absolute', borderRadius: 5 },
    selectedCell: { borderWidth: 3 },
});
