import { CENTER_MARKINGS, END_MARKINGS, FAR_END_TRANSFORM, RINK_OUTLINE_PATH, type RinkMarking } from '@creasebook/shared';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { getRinkPalette } from '../../charts';
import { useAppTheme } from '../../styles';

const BOARDS_WIDTH_FEET = 1;

/** The lines, circles, nets and boards, in feet. */
export const RinkMarkings = memo(function RinkMarkings({ isOwnEndOnly }: { isOwnEndOnly: boolean }): ReactElement {
    const { colors } = useAppTheme();
    const palette = getRinkPalette(colors);

    function renderMarking({ id, path, fill, stroke, strokeWidth }: RinkMarking): ReactElement {
        return (
            <Path
                key={id}
                d={path}
                fill={fill ? palette[fill] : 'none'}
                stroke={stroke && palette[stroke]}
                strokeWidth={strokeWidth}
            />
        );
    }

    return (
        <>
            {!isOwnEndOnly && CENTER_MARKINGS.map(renderMarking)}
            {END_MARKINGS.map(renderMarking)}
            {!isOwnEndOnly && <G transform={FAR_END_TRANSFORM}>{END_MARKINGS.map(renderMarking)}</G>}
            <Path d={RINK_OUTLINE_PATH} fill="none" stroke={colors.boards} strokeWidth={BOARDS_WIDTH_FEET} />
        </>
    );
});
