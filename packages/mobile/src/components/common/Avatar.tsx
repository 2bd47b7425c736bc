import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Figure } from './Typography';
import { radius, useAppTheme } from '../../styles';

type AvatarProps = ({ name: string } | { icon: IconName }) & { size?: number };

/** A decorative disc with an icon or the first code point of a name. */
export function Avatar({ size = 40, ...content }: AvatarProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors.primaryContainer }]}>
            {'icon' in content ? (
                <Icon name={content.icon} color={colors.primary} size={size / 2} />
            ) : (
                <Figure size={size / 2} color={colors.primary} allowFontScaling={false}>
                    {Array.from(content.name)[0]?.toUpperCase()}
                </Figure>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
