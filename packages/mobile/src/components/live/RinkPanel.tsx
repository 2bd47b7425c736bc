import { findNearestShot, type RinkLocation, type RinkView, type ShotEvent, type Size } from '@creasebook/shared';
import { type ReactElement, useCallback, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { calculateRinkLayout } from './calculateRinkLayout';
import { type GameRinkContent, GameRinkDrawing } from './GameRinkDrawing';
import { NetLabel, RinkHint } from './RinkCaptions';
import { type RinkTool, RinkToolbar } from './RinkToolbar';
import { RinkTouchLayer } from './RinkTouchLayer';
import { SlidingRinkFrame } from './SlidingRinkFrame';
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

function MeasuredRinkPanel({ size, ...props }: RinkPanelProps & { size: Size }): ReactElement {
    const {
        label,
        goaltenderName,
        hint,
        view,
        onChangeView,
        tools = [],
        coveredHeight = 0,
        onPressLocation,
        onLongPressShot,
        ...content
    } = props;
    const layout = calculateRinkLayout(size, view);
    const toggleView = useCallback(() => onChangeView(view === 'full' ? 'defendingEnd' : 'full'), [onChangeView, view]);
    const zoomTool: RinkTool =
        view === 'full'
            ? { label: 'My end', icon: 'magnify-plus-outline', onPress: toggleView }
            : { label: 'Full rink', icon: 'magnify-minus-outline', onPress: toggleView };

    /** A long press with no marker within half a touch target is handled as a press. */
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
            <SlidingRinkFrame
                layout={layout}
                visibleLocation={coveredHeight > 0 ? content.highlightedLocation : null}
                visibleHeight={size.height - coveredHeight}
            >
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
            </SlidingRinkFrame>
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
});
