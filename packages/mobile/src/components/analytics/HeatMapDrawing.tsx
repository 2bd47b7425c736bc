import type { HeatMapCell, RinkView } from '@creasebook/shared';
import { Fragment, memo, type ReactElement } from 'react';
import { Rect, Text } from 'react-native-svg';

import { CELL_CORNER_RADIUS, CELL_LABEL_HALO_WIDTH, getCellLabelAttributes } from '../../charts';
import { useAppTheme } from '../../styles';
import { RinkDrawing } from '../rink';

interface HeatMapDrawingProps {
    cells: readonly HeatMapCell[];
    view: RinkView;
    showCounts: boolean;
}

export const HeatMapDrawing = memo(function HeatMapDrawing({ cells, view, showCounts }: HeatMapDrawingProps): ReactElement {
    const { heatScale } = useAppTheme().colors;

    function renderCount(cell: HeatMapCell): ReactElement {
        const attributes = getCellLabelAttributes(cell);
        const heatColors = heatScale[cell.level];
        // react-native-svg has no paint-order, so the halo is a separate copy below the digits.
        return (
            <Fragment key={cell.index}>
                <Text
                    {...attributes}
                    textAnchor="middle"
                    fill={heatColors?.fill}
                    stroke={heatColors?.fill}
                    strokeWidth={CELL_LABEL_HALO_WIDTH}
                    strokeLinejoin="round"
                >
                    {cell.count}
                </Text>
                <Text {...attributes} textAnchor="middle" fill={heatColors?.text}>
                    {cell.count}
                </Text>
            </Fragment>
        );
    }

    const cellFills = cells.map((cell) => (
        <Rect key={cell.index} {...cell.bounds} rx={CELL_CORNER_RADIUS} fill={heatScale[cell.level]?.fill} />
    ));
    return (
        <RinkDrawing view={view} underlay={cellFills}>
            {showCounts && cells.map(renderCount)}
        </RinkDrawing>
    );
});
