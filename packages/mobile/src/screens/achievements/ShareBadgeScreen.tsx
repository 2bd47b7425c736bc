import type { BadgeAward } from '@creasebook/shared';
import { type ReactElement, useRef } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BADGE_CARD_SIZE, BadgeCard } from '../../components/achievements';
import { AppButton, Notice } from '../../components/common';
import { Screen } from '../../components/layout';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { radius, spacing } from '../../styles';

const MAX_PREVIEW_WIDTH = 520;

export function ShareBadgeScreen({ award, goaltenderName }: { award: BadgeAward; goaltenderName: string }): ReactElement {
    const { share } = useServices();
    const viewRef = useRef<View>(null);
    const previewWidth = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_PREVIEW_WIDTH);
    const { submit, isSubmitting, error } = useRequest(() =>
        share.shareViewImage({ fileName: `creasebook-${award.badge.key}.png`, viewRef, ...BADGE_CARD_SIZE })
    );

    const footer = (
        <>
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
        </>
    );

    return (
        <>
            {/* The screen covers this copy. It has the image's size in physical pixels, so its capture is sharp on any phone. */}
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.captureLayer]}>
                <View ref={viewRef} collapsable={false}>
                    <BadgeCard award={award} goaltenderName={goaltenderName} width={BADGE_CARD_SIZE.widthPx / PixelRatio.get()} />
                </View>
            </View>
            <Screen title="Share badge" leading="close" footer={footer}>
                <View style={styles.preview}>
                    <BadgeCard award={award} goaltenderName={goaltenderName} width={previewWidth} />
                </View>
            </Screen>
        </>
    );
}

const styles = StyleSheet.create({
    captureLayer: { alignItems: 'flex-start', overflow: 'hidden' },
    preview: { margin: 'auto', borderRadius: radius.sheet, overflow: 'hidden' },
});
