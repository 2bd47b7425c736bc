import {
    convertLocationToFeet,
    findNearestShot,
    type RinkLocation,
    type RinkView,
    type ShotEvent,
    type Size,
} from '@creasebook/shared';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Animated, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { calculateRinkLayout, type RinkLayout } from './calculateRinkLayout';
import { type GameRinkContent, GameRinkDrawing } from './GameRinkDrawing';
import { NetLabel, RinkHint } from './RinkCaptions';
import { type RinkTool, RinkToolbar } from './RinkToolbar';
import { RinkTouchLayer } from './RinkTouchLayer';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { MIN_TOUCH_TARGET } from '../../styles';

export interface RinkPanelProps extends GameRinkContent {
    /** The rink's accessibility label. */
    label: string;
    goaltenderName: string;
    hint?: string;
    view: RinkView;
    onChangeView: (view: RinkView) => void;
    /** Tools shown before the zoom tool. */
    tools?: RinkTool[];
    /** The height of the panel's bottom part that a sheet covers. The rink slides up to keep `highlightedLocation` visible. */
    coveredHeight?: number;
    /** Without this handler the rink is read-only. */
    onPressLocation?: (location: RinkLocation) => void;
    onLongPressShot?: (shot: ShotEvent) => void;
}

const HIGHLIGHT_CLEARANCE = 56;
const SLIDE_DURATION_MS = 120;

function calculateSlideDistance(
    { frame, viewBox, pointsPerFoot }: RinkLayout,
    location: RinkLocation,
    visibleHeight: number
): number {
    const locationY = frame.y + (convertLocationToFeet(location).y - viewBox.y) * pointsPerFoot;
    return Math.max(0, locationY + HIGHLIGHT_CLEARANCE - visibleHeight);
}

function MeasuredRinkPanel({ size, ...props }: RinkPanelProps & { size: Size }): ReactElement {
    const {
        label,
        goaltenderName,
        hint,
        view,
        onChangeView,
        tools = [],
        coveredHeight,
        onPressLocation,
        onLongPressShot,
        ...content
    } = props;
    const isReducedMotion = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(0));
    const layout = calculateRinkLayout(size, view);
    const { x: left, y: top, width } = layout.frame;
    const slideDistance =
        coveredHeight && content.highlightedLocation
            ? calculateSlideDistance(layout, content.highlightedLocation, size.height - coveredHeight)
            : 0;
    const toggleView = useCallback(() => onChangeView(view === 'full' ? 'defendingEnd' : 'full'), [onChangeView, view]);
    const zoomTool: RinkTool =
        view === 'full'
            ? { label: 'My end', icon: 'magnify-plus-outline', onPress: toggleView }
            : { label: 'Full rink', icon: 'magnify-minus-outline', onPress: toggleView };

    useEffect(() => {
        // The rink returns with no animation, so that it is stationary for a rebound.
        const duration = isReducedMotion || slideDistance === 0 ? 0 : SLIDE_DURATION_MS;
        Animated.timing(translateY, { toValue: -slideDistance, duration, useNativeDriver: true }).start();
    }, [isReducedMotion, slideDistance, translateY]);

    /** A long press away from every marker is a slow tap. */
    function handleLongPress(location: RinkLocation): void {
        const shot = findNearestShot(content.shots, location, MIN_TOUCH_TARGET / 2 / layout.pointsPerFoot);
        if (shot && onLongPressShot) {
            onLongPressShot(shot);
        } else {
            onPressLocation?.(location);
        }
    }

    return (
        <>
            <Animated.View style={[styles.rink, { left, top, width, transform: [{ translateY }] }]}>
                <View>
                    <GameRinkDrawing layout={layout} {...content} />
                    {onPressLocation ? (
                        <RinkTouchLayer layout={layout} label={label} onPress={onPressLocation} onLongPress={handleLongPress} />
                    ) : (
                        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />
                    )}
                </View>
                {hint !== undefined && <RinkHint text={hint} layout={layout} />}
                <NetLabel goaltenderName={goaltenderName} />
            </Animated.View>
            <RinkToolbar tools={[...tools, zoomTool]} position={layout.toolbarPosition} />
        </>
    );
}

/** Fills its parent with a game's rink and toolbar, at the largest scale that fits. */
export function RinkPanel(props: RinkPanelProps): ReactElement {
    const [size, setSize] = useState<Size | null>(null);

    function storeSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A screen that is covered by another one can report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
            setSize(layout);
        }
    }

    return (
        <View testID="rink-panel" onLayout={storeSize} style={styles.panel}>
            {size && <MeasuredRinkPanel {...props} size={size} />}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, overflow: 'hidden' },
    rink: { position: 'absolute' },
});
