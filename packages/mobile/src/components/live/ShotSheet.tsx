import type { Outcome, RinkLocation, ShotType } from '@creasebook/shared';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MoveToOwnEndButton } from './MoveToOwnEndButton';
import { OutcomeButton } from './OutcomeButton';
import { ShotTypeChips } from './ShotTypeChips';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { MAX_CHROME_FONT_SCALE, radius, spacing, useAppTheme } from '../../styles';
import { AppButton, SecondaryText } from '../common';

interface ShotSheetProps {
    shotNumber: number;
    location: RinkLocation;
    onMove: (location: RinkLocation) => void;
    onSubmit: (outcome: Outcome, shotType: ShotType | null) => void;
    onCancel: () => void;
}

/** Asks for a new shot's outcome. It is not modal, so another tap on the rink corrects the location. */
export function ShotSheet({ shotNumber, location, onMove, onSubmit, onCancel }: ShotSheetProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isShortWindow = useIsShortWindow();
    const [shotType, setShotType] = useState<ShotType | null>(null);
    const isSubmitted = useRef(false);
    useAndroidBackButton(onCancel);

    function submitOutcomeOnce(outcome: Outcome): void {
        if (!isSubmitted.current) {
            isSubmitted.current = true;
            onSubmit(outcome, shotType);
        }
    }

    return (
        <View
            role="dialog"
            aria-label="New shot"
            style={[
                styles.sheet,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom + spacing.md },
            ]}
        >
            <View style={styles.header}>
                <Text
                    role="heading"
                    variant="titleMedium"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    style={styles.title}
                >
                    Shot {shotNumber} <SecondaryText>· type is optional</SecondaryText>
                </Text>
                <AppButton compact variant="text" label="Cancel" onPress={onCancel} />
            </View>
            <MoveToOwnEndButton location={location} onMove={onMove} />
            <ShotTypeChips layout={isShortWindow ? 'row' : 'grid'} value={shotType} onChange={setShotType} />
            <View style={styles.outcomes}>
                <OutcomeButton outcome="goal" onPress={submitOutcomeOnce} style={styles.goalButton} />
                <OutcomeButton outcome="save" onPress={submitOutcomeOnce} style={styles.saveButton} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderTopWidth: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: spacing.xs,
        marginBottom: -spacing.xs,
        marginRight: -spacing.md,
    },
    title: { flex: 1 },
    outcomes: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
    goalButton: { flex: 3 },
    saveButton: { flex: 5 },
});
