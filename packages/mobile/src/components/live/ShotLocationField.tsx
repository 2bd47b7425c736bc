import {
    convertLocationToFeet,
    type Period,
    RINK,
    RINK_AREA_LOCATIONS,
    RINK_AREAS,
    type RinkArea,
    type RinkLocation,
    type RinkView,
} from '@creasebook/shared';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from './ChipRow';
import { MoveToOwnEndButton } from './MoveToOwnEndButton';
import { RinkPanel } from './RinkPanel';
import { radius, useAppTheme } from '../../styles';
import { ChoiceChip, Field } from '../common';

interface ShotLocationFieldProps {
    goaltenderName: string;
    period: Period;
    location: RinkLocation | null;
    onChange: (location: RinkLocation) => void;
}

const RINK_AREA_LABELS: Record<RinkArea, string> = {
    in_front: 'In front',
    slot: 'Slot',
    left_circle: 'Left circle',
    right_circle: 'Right circle',
    left_point: 'Left point',
    right_point: 'Right point',
    behind_net: 'Behind the net',
    neutral_zone: 'Neutral zone',
};

/** Sets a location by a tap on a small rink or by area name. */
export function ShotLocationField({ goaltenderName, period, location, onChange }: ShotLocationFieldProps): ReactElement {
    const { colors } = useAppTheme();
    const isOutsideOwnZone = location !== null && convertLocationToFeet(location).y < RINK.blueLineY;
    const [view, setView] = useState<RinkView>(isOutsideOwnZone ? 'full' : 'defendingEnd');

    return (
        <Field label="Location">
            <View style={[styles.rink, { backgroundColor: colors.background }]}>
                <RinkPanel
                    label="Shot location"
                    goaltenderName={goaltenderName}
                    shots={[]}
                    period={period}
                    highlightedLocation={location}
                    view={view}
                    onChangeView={setView}
                    onPressLocation={onChange}
                />
            </View>
            <ChipRow>
                {location && <MoveToOwnEndButton location={location} onMove={onChange} />}
                {RINK_AREAS.map((area) => (
                    <ChoiceChip
                        key={area}
                        label={RINK_AREA_LABELS[area]}
                        selected={location?.x === RINK_AREA_LOCATIONS[area].x && location.y === RINK_AREA_LOCATIONS[area].y}
                        onPress={() => onChange(RINK_AREA_LOCATIONS[area])}
                    />
                ))}
            </ChipRow>
        </Field>
    );
}

const styles = StyleSheet.create({
    rink: { height: 272, borderRadius: radius.card },
});
