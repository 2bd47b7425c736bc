import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { brandColors, MIN_TOUCH_TARGET, radius } from '../../styles';

interface HeaderButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
}

/** An icon button on the scoreboard header. */
export const HeaderButton = memo(function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactElement {
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            rippleColor={brandColors.scoreboardControl}
            onPress={() => onPress()}
            style={styles.button}
        >
            <Icon name={icon} color={brandColors.onScoreboard} size={24} />
        </TouchableRipple>
    );
});

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
