import { type Role, ROLES } from '@creasebook/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../../styles';
import { Avatar, Field, Icon, type IconName, ListRow } from '../common';
import { ROLE_LABELS } from './roleLabels';

interface RolePickerProps {
    value: Role | undefined;
    error?: string;
    onChange: (role: Role) => void;
}

const GROUP_LABEL = 'How will you use Creasebook?';

const ROLE_DETAILS: Record<Role, { icon: IconName; description: string }> = {
    goaltender: { icon: 'hockey-puck', description: 'Log games, yourself or as their parent' },
    viewer: { icon: 'eye-outline', description: 'Follow a goaltender' },
};

export function RolePicker({ value, error, onChange }: RolePickerProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Field label={GROUP_LABEL} error={error} hint="Need both? You can add another profile later.">
            <View role="radiogroup" aria-label={GROUP_LABEL} style={styles.options}>
                {ROLES.map((role) => {
                    const isSelected = role === value;
                    const { icon, description } = ROLE_DETAILS[role];
                    const borderColor = isSelected ? colors.primary : colors.outlineVariant;
                    return (
                        <TouchableRipple
                            key={role}
                            borderless
                            role="radio"
                            aria-label={`${ROLE_LABELS[role]}: ${description.toLowerCase()}`}
                            aria-checked={isSelected}
                            onPress={() => onChange(role)}
                            style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
                        >
                            <ListRow
                                title={ROLE_LABELS[role]}
                                description={description}
                                leading={<Avatar icon={icon} />}
                                trailing={
                                    <Icon
                                        name={isSelected ? 'check-circle' : 'circle-outline'}
                                        color={isSelected ? colors.primary : colors.outline}
                                        size={24}
                                    />
                                }
                            />
                        </TouchableRipple>
                    );
                })}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm, marginVertical: spacing.xs },
    option: { minHeight: 80, justifyContent: 'center', borderRadius: radius.card, borderWidth: 2 },
});
