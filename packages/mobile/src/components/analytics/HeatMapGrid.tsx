import { convertBoundsToPercentages, type HeatMapCell, RINK_VIEW_BOXES, type RinkView } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { HeatMapDrawing } from './HeatMapDrawing';
import { describeCellPosition, describeTotals } from '../../charts';
import { useAppTheme } from '../../styles';

interface HeatMapGridProps {
    cells: readonly HeatMapCell[];
    view: RinkView;
    selectedIndex: number | null;
    onSelectCell: (cellIndex: number) => void;
}

/** The heat map with a button over each cell that has a count. */
export function HeatMapGrid({ cells, view, selectedIndex, onSelectCell }: HeatMapGridProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.grid, view === 'full' && styles.fullRink]}>
            <HeatMapDrawing showCounts cells={cells} view={view} />
            {cells.map((cell) => (
                <Pressable
                    key={cell.index}
                    role="button"
                    aria-label={`${describeCellPosition(cell)}: ${describeTotals(cell)}`}
                    onPress={() => onSelectCell(cell.index)}
                    style={({ pressed }) => [
                        styles.cell,
                        convertBoundsToPercentages(cell.bounds, RINK_VIEW_BOXES[view]),
                        (pressed || cell.index === selectedIndex) && [styles.selectedCell, { borderColor: colors.save }],
                    ]}
                />
            ))}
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
