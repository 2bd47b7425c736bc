import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { brandColors, darkTheme } from '../../styles';
import { RinkDrawing, ShotMarkers } from '../rink';

/** Extends past the blue line, so that the fade leaves that line visible. */
const VIEW_BOX_FEET = { x: -1, y: 112, width: 87, height: 89 };

const SAVE_LOCATIONS = [
    { x: 0.31, y: 0.725 },
    { x: 0.84, y: 0.715 },
    { x: 0.39, y: 0.77 },
    { x: 0.51, y: 0.792 },
    { x: 0.53, y: 0.787 },
    { x: 0.61, y: 0.796 },
    { x: 0.6, y: 0.804 },
    { x: 0.93, y: 0.797 },
    { x: 0.42, y: 0.845 },
    { x: 0.37, y: 0.856 },
    { x: 0.55, y: 0.863 },
    { x: 0.485, y: 0.896 },
    { x: 0.485, y: 0.905 },
    { x: 0.6, y: 0.908 },
];

const SAVES = SAVE_LOCATIONS.map((location, index) => ({ ...location, id: String(index), outcome: 'save' as const }));

/** A decorative defending end that fills the remaining height and fades into the scoreboard colour at its top. */
export function SignInArtwork(): ReactElement {
    return (
        <View aria-hidden style={styles.container}>
            <View style={styles.viewport}>
                <View style={styles.rink}>
                    <ThemeProvider theme={darkTheme}>
                        <RinkDrawing view={VIEW_BOX_FEET}>
                            <ShotMarkers shots={SAVES} radiusFeet={1.2} />
                        </RinkDrawing>
                    </ThemeProvider>
                </View>
                <View style={StyleSheet.absoluteFill}>
                    <Svg width="100%" height="100%">
                        <Defs>
                            <LinearGradient id="signInFade" x1="0" y1="0" x2="0" y2="1">
                                <Stop offset="0.02" stopColor={brandColors.scoreboard} stopOpacity={1} />
                                <Stop offset="0.4" stopColor={brandColors.scoreboard} stopOpacity={0} />
                            </LinearGradient>
                        </Defs>
                        <Rect width="100%" height="100%" fill="url(#signInFade)" />
                    </Svg>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 2 },
    viewport: { position: 'absolute', bottom: 0, width: '100%', maxHeight: '100%', justifyContent: 'flex-end', overflow: 'hidden' },
    rink: { opacity: 0.55 },
});
