import type { GameWithShots } from '@creasebook/shared';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { formatMatchup } from '../../formatting';
import { MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../styles';
import { Icon } from '../common';
import { GameActionsSheet } from './GameActionsSheet';
import { formatGameDate } from './gameDescriptions';
import { GameRow } from './GameRow';

/** A game row with a menu that edits or deletes the game. */
export const EditableGameRow = memo(function EditableGameRow({ game }: { game: GameWithShots }): ReactElement {
    const { colors } = useAppTheme();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    return (
        <View style={styles.container}>
            <View style={styles.row}>
                <GameRow game={game} />
            </View>
            <TouchableRipple
                role="button"
                aria-label={`Options for the game ${formatMatchup(game)} on ${formatGameDate(game.startAt)}`}
                onPress={() => setIsMenuOpen(true)}
                style={styles.menuButton}
            >
                <Icon name="dots-vertical" color={colors.onSurfaceVariant} />
            </TouchableRipple>
            {isMenuOpen && <GameActionsSheet game={game} onDismiss={() => setIsMenuOpen(false)} />}
        </View>
    );
});

const styles = StyleSheet.create({
    container: { flexDirection: 'row' },
    row: { flex: 1, marginRight: -spacing.lg },
    menuButton: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
