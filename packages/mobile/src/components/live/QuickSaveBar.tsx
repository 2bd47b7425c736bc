import { findLatestShot, type ShotEvent } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DoubleTapGuard } from './DoubleTapGuard';
import { MoveToOwnEndButton } from './MoveToOwnEndButton';
import { OutcomeButton } from './OutcomeButton';
import { OutcomeIcon } from './OutcomeIcon';
import { ShotTypeChips } from './ShotTypeChips';
import { OUTCOME_LABELS, PERIOD_LABELS } from '../../formatting';
import { useAppSelector } from '../../state/hooks';
import { selectDeviceId, type ShotFields } from '../../state/records';
import { MAX_CHROME_FONT_SCALE, spacing } from '../../styles';
import { Avatar, SecondaryText } from '../common';

interface ShotControlsProps {
    shot: ShotEvent;
    shotNumber: number;
    onChange: (fields: Partial<ShotFields>) => void;
}

interface QuickSaveBarProps {
    shots: readonly ShotEvent[];
    onChange: (shotId: string, fields: Partial<ShotFields>) => void;
    /** Replaces the latest shot's controls. */
    prompt: ReactElement | null;
}

const BAR_HEIGHT = 112;

function ShotControls({ shot, shotNumber, onChange }: ShotControlsProps): ReactElement {
    const otherOutcome = shot.outcome === 'save' ? 'goal' : 'save';
    return (
        <>
            <View style={styles.row}>
                <OutcomeIcon outcome={shot.outcome} />
                <View accessible aria-live="polite" style={styles.description}>
                    <Text variant="titleSmall" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                        Shot {shotNumber}
                    </Text>
                    <SecondaryText variant="bodySmall" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                        {OUTCOME_LABELS[shot.outcome]} · {PERIOD_LABELS[shot.period]}
                    </SecondaryText>
                </View>
                <OutcomeButton
                    compact
                    outcome={otherOutcome}
                    label={`It was a ${otherOutcome}`}
                    onPress={(outcome) => onChange({ outcome })}
                    style={styles.outcomeButton}
                />
            </View>
            <ShotTypeChips key={shot.id} layout="row" value={shot.shotType} onChange={(shotType) => onChange({ shotType })}>
                <MoveToOwnEndButton location={shot} onMove={onChange} />
            </ShotTypeChips>
        </>
    );
}

function QuickSaveHint(): ReactElement {
    return (
        <View style={styles.hint}>
            <Avatar icon="lightning-bolt" />
            <View style={styles.hintText}>
                <Text variant="titleSmall" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                    Each tap on the rink is a save
                </Text>
                <SecondaryText maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>If it goes in, make it a goal here.</SecondaryText>
            </View>
        </View>
    );
}

/** Edits the latest shot that this phone recorded. Its height is fixed, so that the rink above it never moves. */
export function QuickSaveBar({ shots, onChange, prompt }: QuickSaveBarProps): ReactElement {
    const deviceId = useAppSelector(selectDeviceId);
    const latestShot = findLatestShot(shots.filter((shot) => shot.deviceId === deviceId));
    const controls = latestShot ? (
        <ShotControls
            shot={latestShot}
            shotNumber={shots.indexOf(latestShot) + 1}
            onChange={(fields) => onChange(latestShot.id, fields)}
        />
    ) : (
        <QuickSaveHint />
    );
    return (
        <View style={styles.bar}>
            {prompt ?? controls}
            {/* The key changes when a press in the bar replaces the pressed control. */}
            <DoubleTapGuard key={prompt ? 'prompt' : latestShot?.outcome} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: BAR_HEIGHT, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    description: { flex: 1 },
    outcomeButton: { minWidth: '52%' },
    hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
    hintText: { flexShrink: 1 },
});
