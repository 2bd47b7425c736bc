import {
    convertLocationToFeet,
    getSelectablePeriods,
    hasLocation,
    OUTCOMES,
    RINK,
    RINK_AREA_LOCATIONS,
    RINK_AREAS,
    type RinkArea,
    type RinkView,
} from '@creasebook/shared';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from './ChipRow';
import type { GameScreenProps } from './GameRoute';
import { MoveToOwnEndButton } from './MoveToOwnEndButton';
import { RinkPanel } from './RinkPanel';
import { ShotTypeChips } from './ShotTypeChips';
import { OUTCOME_LABELS, PERIOD_LABELS } from '../../formatting';
import type { ShotFields } from '../../state/records';
import { radius, useAppTheme } from '../../styles';
import { ChoiceChip, Field, SegmentedControl } from '../common';
import { NetDrawing } from '../rink';

export type ShotDraft = Required<ShotFields>;

interface ShotFormProps extends Pick<GameScreenProps, 'game' | 'goaltender'> {
    draft: ShotDraft;
    onChange: (draft: ShotDraft) => void;
    /** Shown below the period selector. */
    periodAction?: ReactNode;
}

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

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

function LocationField({ goaltender, draft, onChange }: Pick<ShotFormProps, 'goaltender' | 'draft' | 'onChange'>): ReactElement {
    const { colors } = useAppTheme();
    const location = hasLocation(draft) ? draft : null;
    const isOutsideOwnZone = location !== null && convertLocationToFeet(location).y < RINK.blueLineY;
    const [view, setView] = useState<RinkView>(isOutsideOwnZone ? 'full' : 'defendingEnd');

    return (
        <Field label="Location">
            <View style={[styles.rink, { backgroundColor: colors.background }]}>
                <RinkPanel
                    label="Shot location"
                    goaltenderName={goaltender.displayName}
                    shots={[]}
                    period={draft.period}
                    highlightedLocation={location}
                    view={view}
                    onChangeView={setView}
                    onPressLocation={(pressedLocation) => onChange({ ...draft, ...pressedLocation })}
                />
            </View>
            <ChipRow>
                <MoveToOwnEndButton location={draft} onMove={(mirroredLocation) => onChange({ ...draft, ...mirroredLocation })} />
                {RINK_AREAS.map((area) => (
                    <ChoiceChip
                        key={area}
                        label={RINK_AREA_LABELS[area]}
                        selected={draft.x === RINK_AREA_LOCATIONS[area].x && draft.y === RINK_AREA_LOCATIONS[area].y}
                        onPress={() => onChange({ ...draft, ...RINK_AREA_LOCATIONS[area] })}
                    />
                ))}
            </ChipRow>
        </Field>
    );
}

export function ShotForm({ game, goaltender, draft, onChange, periodAction }: ShotFormProps): ReactElement {
    const periodOptions = getSelectablePeriods(game.periodCount).map((value) => ({ value, label: PERIOD_LABELS[value] }));

    return (
        <>
            <SegmentedControl
                label="Outcome"
                options={OUTCOME_OPTIONS}
                value={draft.outcome}
                onChange={(outcome) => onChange({ ...draft, outcome, netZone: outcome === 'goal' ? draft.netZone : null })}
            />
            <Field label="Period">
                <SegmentedControl
                    label="Shot period"
                    options={periodOptions}
                    value={draft.period}
                    onChange={(period) => onChange({ ...draft, period })}
                />
                {periodAction}
            </Field>
            <Field label="Type">
                <ShotTypeChips layout="grid" value={draft.shotType} onChange={(shotType) => onChange({ ...draft, shotType })} />
            </Field>
            {draft.outcome === 'goal' && (
                <Field label="Where it went in, as the shooter sees it">
                    <View style={styles.net}>
                        <NetDrawing
                            catchingHand={goaltender.catchingHand}
                            selectedZone={draft.netZone}
                            onSelectZone={(zone) => onChange({ ...draft, netZone: zone === draft.netZone ? null : zone })}
                        />
                    </View>
                </Field>
            )}
            <LocationField goaltender={goaltender} draft={draft} onChange={onChange} />
        </>
    );
}

const styles = StyleSheet.create({
    rink: { height: 220, borderRadius: radius.card },
    net: { width: 240, alignSelf: 'center' },
});
