import { sumBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Figure, Overline } from './Typography';
import { brandColors, spacing } from '../../styles';

export interface ScoreboardFigure {
    label: string;
    value: string | number;
    isAccent?: boolean;
}

/** The widest digit of the figure typeface, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.46;
const RESERVED_WIDTH_PER_FIGURE = 24;

const LabelledFigure = memo(function LabelledFigure({ label, value, isAccent, size }: ScoreboardFigure & { size: number }) {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
            <Figure size={size} allowFontScaling={false} color={isAccent ? brandColors.accent : brandColors.onScoreboard}>
                {value}
            </Figure>
            <Overline color={brandColors.onScoreboardVariant}>{label}</Overline>
        </View>
    );
});

/** A row of figures on the scoreboard colour. Each has the accessibility label "<label>: <value>". */
export function ScoreboardFigures({ figures, size = 42 }: { figures: ScoreboardFigure[]; size?: number }): ReactElement {
    const { width } = useWindowDimensions();
    const characterCount = sumBy(figures, (figure) => String(figure.value).length);
    const availableWidth = width - figures.length * RESERVED_WIDTH_PER_FIGURE;
    const fittedSize = Math.min(size, Math.floor(availableWidth / (characterCount * DIGIT_WIDTH_RATIO)));

    return (
        <View style={styles.row}>
            {figures.map((figure) => (
                <LabelledFigure key={figure.label} {...figure} size={fittedSize} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
    figure: { alignItems: 'center' },
});
