import type { Badge } from '@creasebook/shared';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Portal, Text } from 'react-native-paper';

import { Confetti } from './Confetti';
import { FeaturedBadge, UNSCALED_WIDTH } from './FeaturedBadge';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { celebrationEnded } from '../../state/achievements';
import { useAppDispatch } from '../../state/hooks';
import { brandColors } from '../../styles';

const DURATION_MS = 2600;
const MAX_BADGE_SCALE = 1.5;

interface BadgeCelebrationProps {
    gameId: string;
    featuredBadge: Badge;
    badgeCount: number;
}

/**
 * Covers the screen briefly. A tap or Android's back button ends it early. With reduced motion it only fades. Screen readers
 * skip it, because the summary beneath has the same information.
 */
export function BadgeCelebration({ gameId, featuredBadge, badgeCount }: BadgeCelebrationProps): ReactElement {
    const dispatch = useAppDispatch();
    const isReducedMotion = useReducedMotion();
    const badgeScale = Math.min(useWindowDimensions().width / UNSCALED_WIDTH, MAX_BADGE_SCALE);
    const [progress] = useState(() => new Animated.Value(0));
    const endCelebration = useCallback(() => dispatch(celebrationEnded({ gameId })), [dispatch, gameId]);
    useAndroidBackButton(endCelebration);

    useEffect(() => {
        void notificationAsync(NotificationFeedbackType.Success);
        Animated.timing(progress, { toValue: 1, duration: DURATION_MS, easing: Easing.linear, useNativeDriver: true }).start();
        const timer = setTimeout(endCelebration, DURATION_MS);
        return () => clearTimeout(timer);
    }, [endCelebration, progress]);

    const opacity = progress.interpolate({ inputRange: [0, 0.06, 0.9, 1], outputRange: [0, 1, 1, 0] });
    const scale = progress.interpolate({ inputRange: [0, 0.1, 0.16, 0.22, 1], outputRange: [0.3, 1.12, 0.97, 1, 1.04] });

    return (
        <Portal>
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
                <Pressable testID="badge-celebration" onPress={endCelebration} style={styles.backdrop}>
                    {!isReducedMotion && <Confetti progress={progress} />}
                    <Animated.View style={!isReducedMotion && { transform: [{ scale }] }}>
                        <FeaturedBadge badge={featuredBadge} scale={badgeScale} />
                        <Text variant="titleLarge" style={styles.message}>
                            {badgeCount === 1 ? 'New badge!' : `${badgeCount} new badges!`}
                        </Text>
                    </Animated.View>
                </Pressable>
            </Animated.View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: brandColors.scoreboard,
    },
    message: { color: brandColors.onScoreboard, textAlign: 'center' },
});
