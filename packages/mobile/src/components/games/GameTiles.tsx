import type { GameResult } from '@creasebook/shared';
import moment from 'moment';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RESULT_ABBREVIATIONS } from '../../formatting';
import { radius, useAppTheme } from '../../styles';
import { Figure, Overline } from '../common';

const ROW_TILE_SIZE = 40;

/** Decorative: the row or card that contains a tile states the same facts in text. */
function Tile({ size, children }: PropsWithChildren<{ size: number }>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: colors.primaryContainer }]}>
            {children}
        </View>
    );
}

export function ResultTile({ result }: { result: GameResult }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tile size={ROW_TILE_SIZE}>
            <Figure size={19} color={result === 'win' ? colors.win : colors.onSurfaceVariant} allowFontScaling={false}>
                {RESULT_ABBREVIATIONS[result]}
            </Figure>
        </Tile>
    );
}

export function DateTile({ date, size = ROW_TILE_SIZE }: { date: string; size?: number }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tile size={size}>
            <Overline color={colors.primary} allowFontScaling={false} style={size === ROW_TILE_SIZE && styles.smallMonth}>
                {moment(date).format('MMM')}
            </Overline>
            <Figure size={Math.round(size * 0.44)} color={colors.primary} allowFontScaling={false}>
                {moment(date).date()}
            </Figure>
        </Tile>
    );
}

const styles = StyleSheet.create({
    tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
    smallMonth: { fontSize: 9, lineHeight: 11 },
});
