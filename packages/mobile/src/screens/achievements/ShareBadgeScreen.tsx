import type { BadgeAward } from '@creasebook/shared';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BADGE_CARD_SIZE, BadgeCard } from '../../components/achievements';
import { AppButton, Notice } from '../../components/common';
import { Screen } from '../../components/layout';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles';

const MAX_PREVIEW_WIDTH = 520;

export function ShareBadgeScreen({ award, goaltenderName }: { award: BadgeAward; goaltenderName: string }): ReactElement {
    const { share } = useServices();
    const viewRef = useRef<View>(null);
    const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_PREVIEW_WIDTH);
    const { submit, isSubmitting, error } = useRequest(() =>
        share.shareViewImage({ fileName: `creasebook-${award.badge.key}.png`, viewRef, ...BADGE_CARD_SIZE })
    );

    return (
        <Screen title="Share badge" leading="close">
            <View style={[styles.content, { width }]}>
                <BadgeCard award={award} goaltenderName={goaltenderName} displayWidth={width} captureRef={viewRef} />
                {error !== null && (
                    <Notice
                        tone="error"
                        title="Couldn’t share the card"
                        message="Check that your device has free space, then try again."
                    />
                )}
                <AppButton
                    icon="export-variant"
                    label={error === null ? 'Share' : 'Try again'}
                    loading={isSubmitting}
                    onPress={submit}
                />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', gap: spacing.lg },
});
