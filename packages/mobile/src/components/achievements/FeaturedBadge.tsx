import type { Badge } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeArt } from './BadgeArt';
import { BadgeRays } from './BadgeRays';
import { formatBadgeName } from '../../state/achievements';
import { brandColors } from '../../styles';
import { Figure } from '../common';

/** The width, margins included, that a `scale` of 1 needs. */
export const UNSCALED_WIDTH = 360;

const MAX_TITLE_SIZE = 56;
/** The product of font size and character count at which a title fills the width. */
const MAX_SIZE_LENGTH_PRODUCT = 660;

/** An earned badge and its name, for the scoreboard colour. */
export function FeaturedBadge({ badge, scale }: { badge: Badge; scale: number }): ReactElement {
    const title = formatBadgeName(badge);
    const titleSize = Math.min(MAX_TITLE_SIZE, MAX_SIZE_LENGTH_PRODUCT / title.length);

    return (
        <View style={[styles.centered, { gap: 10 * scale }]}>
            <View style={styles.centered}>
                <View style={styles.rays}>
                    <BadgeRays size={560 * scale} />
                </View>
                <BadgeArt badge={badge} width={152 * scale} />
            </View>
            <Figure size={titleSize * scale} color={brandColors.accent} allowFontScaling={false} style={styles.title}>
                {title}
            </Figure>
        </View>
    );
}

const styles = StyleSheet.create({
    centered: { alignItems: 'center', justifyContent: 'center' },
    rays: { position: 'absolute' },
    title: { textAlign: 'center', textTransform: 'uppercase' },
});
