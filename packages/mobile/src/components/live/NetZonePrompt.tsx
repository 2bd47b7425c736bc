import type { CatchingHand, NetZone } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles';
import { ChoiceChip } from '../common';
import { NetDrawing } from '../rink';

interface NetZonePromptProps {
    catchingHand: CatchingHand;
    onSelectZone: (zone: NetZone) => void;
    onSkip: () => void;
}

/** The smallest width at which every zone's label fits and every zone is a full touch target. */
const NET_WIDTH = 156;

export function NetZonePrompt({ catchingHand, onSelectZone, onSkip }: NetZonePromptProps): ReactElement {
    return (
        <View style={styles.prompt}>
            <View style={styles.net}>
                <NetDrawing catchingHand={catchingHand} selectedZone={null} onSelectZone={onSelectZone} />
            </View>
            <View style={styles.details}>
                <Text variant="titleSmall" accessibilityLiveRegion="polite" maxFontSizeMultiplier={1.1} style={styles.question}>
                    Where did it go&nbsp;in?
                </Text>
                <ChoiceChip label="Skip" onPress={onSkip} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: { flexDirection: 'row', gap: spacing.md },
    net: { width: NET_WIDTH },
    details: { flex: 1 },
    question: { marginVertical: 'auto', textAlign: 'center' },
});
