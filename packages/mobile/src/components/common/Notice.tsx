import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { radius, spacing, useAppTheme } from '../../styles';

interface NoticeProps {
    tone?: 'info' | 'warning' | 'error';
    icon?: IconName;
    title?: string;
    message: string;
    /** Compact buttons, shown below the message. */
    children?: ReactNode;
}

const DEFAULT_ICONS = { info: 'information-outline', warning: 'alert-outline', error: 'alert-circle-outline' } as const;

export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps): ReactElement {
    const { colors } = useAppTheme();
    const { backgroundColor, color } = {
        info: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
        warning: { backgroundColor: colors.accentContainer, color: colors.onAccentContainer },
        error: { backgroundColor: colors.errorContainer, color: colors.onErrorContainer },
    }[tone];
    useErrorAnnouncement(tone === 'error' ? message : undefined);

    return (
        <View role={tone === 'error' ? 'alert' : undefined} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
            <View style={styles.content}>
                <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} size={20} />
                <View style={styles.text}>
                    {title !== undefined && (
                        <Text variant="titleSmall" style={{ color }}>
                            {title}
                        </Text>
                    )}
                    <Text variant="bodyMedium" style={{ color }}>
                        {message}
                    </Text>
                </View>
            </View>
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: radius.card, padding: spacing.md, gap: spacing.sm },
    content: { flexDirection: 'row', gap: spacing.sm },
    text: { flex: 1, gap: 2 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
