import type { User } from '@creasebook/shared';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppTheme } from '../../styles';
import { Avatar, Icon, ListRow } from '../common';
import { ROLE_LABELS } from './roleLabels';

interface ProfileRowProps {
    user: Pick<User, 'displayName' | 'role'>;
    /** Shown after the role. */
    details?: string[];
    isCurrent?: boolean;
    isLoading?: boolean;
    onPress: () => void;
}

export function ProfileRow({ user, details = [], isCurrent, isLoading, onPress }: ProfileRowProps): ReactElement {
    const { colors } = useAppTheme();
    const descriptionParts = [ROLE_LABELS[user.role], ...details];
    return (
        <ListRow
            title={user.displayName}
            description={descriptionParts.join(' · ')}
            accessibilityLabel={compact([user.displayName, ...descriptionParts, isCurrent && 'current profile']).join(', ')}
            leading={<Avatar name={user.displayName} />}
            trailing={
                <>
                    {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
                    {isCurrent && !isLoading && <Icon name="check-circle" color={colors.primary} />}
                </>
            }
            showChevron={!isCurrent && !isLoading}
            onPress={onPress}
        />
    );
}
