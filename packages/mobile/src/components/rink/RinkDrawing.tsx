import { formatViewBox, type Rectangle, RINK_OUTLINE_PATH, RINK_VIEW_BOXES, type RinkView } from '@creasebook/shared';
import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { RinkMarkings } from './RinkMarkings';
import { useAppTheme } from '../../styles';

interface RinkDrawingProps {
    /** A named view, or a view box in feet. */
    view: RinkView | Rectangle;
    /** SVG elements in feet, drawn below the markings and clipped to the boards. */
    underlay?: ReactNode;
    /** SVG elements in feet, drawn above the markings. */
    children?: ReactNode;
}

function BoardsClip({ children }: { children: ReactNode }): ReactElement {
    const clipPathId = useId();
    return (
        <>
            <Defs>
                <ClipPath id={clipPathId}>
                    <Path d={RINK_OUTLINE_PATH} />
                </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipPathId})`}>{children}</G>
        </>
    );
}

/** Fills its parent's width at the aspect ratio of `view`. The parent provides the accessibility label. */
export function RinkDrawing({ view, underlay, children }: RinkDrawingProps): ReactElement {
    const { colors } = useAppTheme();
    const viewBox = typeof view === 'string' ? RINK_VIEW_BOXES[view] : view;

    return (
        <View aria-hidden style={[styles.drawing, { aspectRatio: viewBox.width / viewBox.height }]}>
            <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)}>
                <Path d={RINK_OUTLINE_PATH} fill={colors.ice} />
                {underlay ? <BoardsClip>{underlay}</BoardsClip> : null}
                <RinkMarkings isOwnEndOnly={viewBox.y >= RINK_VIEW_BOXES.defendingEnd.y} />
                {children}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { width: '100%' },
});
