import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppTheme } from '../../styles';
import { Icon, type IconName, ListRow } from '../common';

interface SettingsLinkProps {
    icon: IconName;
    title: string;
    description?: string;
    href: Href;
    destructive?: boolean;
}

export function SettingsLink({ icon, href, ...rowProps }: SettingsLinkProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <ListRow
            {...rowProps}
            showChevron
            leading={<Icon name={icon} color={rowProps.destructive ? colors.error : colors.primary} />}
            onPress={() => router.navigate(href)}
        />
    );
}
