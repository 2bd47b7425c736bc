import type { HeatMapCell, RinkView } from '@creasebook/shared';
import { Fragment, memo, type ReactElement } from 'react';
import { Rect, Text } from 'react-native-svg';

import { getCellLabelAttributes } from '../../charts';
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
        // The first copy is a halo in the cell's colour, which hides the rink markings behind the digits.
        return (
            <Fragment key={cell.index}>
                <Text
                    {...attributes}
                    textAnchor="middle"
                    fill={heatColors?.fill}
                    stroke={heatColors?.fill}
                    strokeWidth={1.6}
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

    const cellFills = cells.map((cell) => <Rect key={cell.index} {...cell.bounds} rx={1.2} fill={heatScale[cell.level]?.fill} />);
    return (
        <RinkDrawing view={view} underlay={cellFills}>
            {showCounts && cells.map(renderCount)}
        </RinkDrawing>
    );
});
