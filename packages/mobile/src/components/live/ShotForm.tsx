import { getSelectablePeriods, hasLocation, OUTCOMES } from '@creasebook/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameScreenProps } from './GameRoute';
import { ShotLocationField } from './ShotLocationField';
import { ShotTypeChips } from './ShotTypeChips';
import { OUTCOME_LABELS, PERIOD_LABELS } from '../../formatting';
import type { ShotFields } from '../../state/records';
import { Field, SegmentedControl } from '../common';
import { NetDrawing } from '../rink';

export type ShotDraft = Required<ShotFields>;

interface ShotFormProps extends Pick<GameScreenProps, 'game' | 'goaltender'> {
    draft: ShotDraft;
    onChange: (fields: Partial<ShotDraft>) => void;
    /** Shown below the period selector. */
    periodAction?: ReactNode;
}

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

export function ShotForm({ game, goaltender, draft, onChange, periodAction }: ShotFormProps): ReactElement {
    const periodOptions = getSelectablePeriods(game.periodCount).map((value) => ({ value, label: PERIOD_LABELS[value] }));

    return (
        <>
            <SegmentedControl
                label="Outcome"
                options={OUTCOME_OPTIONS}
                value={draft.outcome}
                onChange={(outcome) => onChange({ outcome, netZone: outcome === 'goal' ? draft.netZone : null })}
            />
            <Field label="Period">
                <SegmentedControl
                    label="Shot period"
                    options={periodOptions}
                    value={draft.period}
                    onChange={(period) => onChange({ period })}
                />
                {periodAction}
            </Field>
            <Field label="Type">
                <ShotTypeChips layout="grid" value={draft.shotType} onChange={(shotType) => onChange({ shotType })} />
            </Field>
            {draft.outcome === 'goal' && (
                <Field label="Where it went in, as the shooter sees it">
                    <View style={styles.net}>
                        <NetDrawing
                            catchingHand={goaltender.catchingHand}
                            selectedZone={draft.netZone}
                            onSelectZone={(zone) => onChange({ netZone: zone === draft.netZone ? null : zone })}
                        />
                    </View>
                </Field>
            )}
            <ShotLocationField
                goaltenderName={goaltender.displayName}
                period={draft.period}
                location={hasLocation(draft) ? draft : null}
                onChange={onChange}
            />
        </>
    );
}

const styles = StyleSheet.create({
    net: { width: 240, alignSelf: 'center' },
});
