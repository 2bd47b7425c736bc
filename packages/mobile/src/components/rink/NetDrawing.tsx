import {
    type CatchingHand,
    convertBoundsToPercentages,
    formatViewBox,
    getNetZoneBounds,
    NET,
    NET_FRAME_PATH,
    NET_VIEW_BOX,
    NET_ZONES,
    type NetZone,
} from '@creasebook/shared';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { NetZoneCount, NetZoneOption } from './NetZoneCells';
import { useAppTheme } from '../../styles';

type NetDrawingProps = { catchingHand: CatchingHand } & (
    { counts: Record<NetZone, number> } | { selectedZone: NetZone | null; onSelectZone: (zone: NetZone) => void }
);

const MESH_SPACING_INCHES = 4;
const MESH_PATH = [
    ...range(MESH_SPACING_INCHES, NET.width, MESH_SPACING_INCHES).map((x) => `M${x} 0V${NET.height}`),
    ...range(MESH_SPACING_INCHES, NET.height, MESH_SPACING_INCHES).map((y) => `M0 ${y}H${NET.width}`),
].join('');

/** The net as the shooter sees it, filling its parent's width. It shows goal `counts`, or lets the user select a zone. */
export function NetDrawing({ catchingHand, ...content }: NetDrawingProps): ReactElement {
    const { colors } = useAppTheme();
    const zoneBounds = getNetZoneBounds(catchingHand);

    function renderZone(zone: NetZone): ReactElement {
        if ('counts' in content) {
            return <NetZoneCount zone={zone} count={content.counts[zone]} maxCount={Math.max(...Object.values(content.counts))} />;
        }
        return <NetZoneOption zone={zone} isSelected={zone === content.selectedZone} onPress={() => content.onSelectZone(zone)} />;
    }

    return (
        <View style={styles.net}>
            <Svg aria-hidden width="100%" height="100%" viewBox={formatViewBox(NET_VIEW_BOX)}>
                <Path d={NET_FRAME_PATH} fill={colors.ice} />
                <Path d={MESH_PATH} stroke={colors.outlineVariant} strokeWidth={0.25} />
                <Path d={NET_FRAME_PATH} fill="none" stroke={colors.rinkRedLine} strokeWidth={2} />
            </Svg>
            {NET_ZONES.map((zone) => (
                <View key={zone} testID={zone} style={[styles.zone, convertBoundsToPercentages(zoneBounds[zone], NET_VIEW_BOX)]}>
                    {renderZone(zone)}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    net: { width: '100%', aspectRatio: NET_VIEW_BOX.width / NET_VIEW_BOX.height },
    zone: { position: 'absolute' },
});
