/** Colours that are the same in light and dark mode. */
export const brandColors = {
    scoreboard: '#0C2140',
    onScoreboard: '#F2EFE8',
    onScoreboardVariant: '#AEBDD3',
    scoreboardControl: '#263955',
    scoreboardGlow: '#1F4E8C',
    accent: '#F6A821',
    onAccent: '#0C2140',
    live: '#C9262C',
    onLive: '#FFFFFF',
    logoCage: '#66AEFF',
};

/** Heat map fills from lightest to darkest, each with a text colour of at least 4.5:1 contrast. */
const HEAT_STEPS = [
    { fill: '#FFF1C9', text: '#2B1600' },
    { fill: '#FFD98A', text: '#2B1600' },
    { fill: '#FBB04B', text: '#2B1600' },
    { fill: '#EE7B30', text: '#2B1600' },
    { fill: '#C93D22', text: '#FFFFFF' },
    { fill: '#8F1A1C', text: '#FFFFFF' },
];

/** Gradient stops of the badge rims. */
export const medalColors = {
    bronze: { light: '#EDB184', dark: '#A85E28' },
    silver: { light: '#E8EEF6', dark: '#8FA0B8' },
    gold: { light: '#FFD873', dark: '#D98A06' },
};

export const lightColors = {
    ...brandColors,
    background: '#F3F6FA',
    surface: '#FFFFFF',
    surfaceVariant: '#EAEFF6',
    onSurface: '#111B2B',
    onSurfaceVariant: '#526177',
    /** The border of an input, at least 3:1 against the surface. */
    outline: '#7F8EA5',
    /** The hairline of a card or divider. */
    outlineVariant: '#E0E6EE',
    primary: '#1F4E8C',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E2ECF8',
    accentContainer: '#FFF5DE',
    accentOutline: '#FAD98F',
    onAccentContainer: '#744700',
    errorContainer: '#FDE9E9',
    onErrorContainer: '#8F1A1C',
    surfaceDisabled: '#E0E6EE',
    onSurfaceDisabled: '#7F8EA5',
    backdrop: 'rgba(6, 14, 26, 0.5)',
    save: '#1769D1',
    goal: '#C9262C',
    /** Text and icons on a `save` or `goal` fill. */
    onOutcome: '#FFFFFF',
    win: '#15753A',
    trendAverage: '#C97800',
    ice: '#FBFDFF',
    boards: '#22364F',
    rinkRedLine: '#E0565B',
    rinkBlueLine: '#4C93E3',
    crease: '#A9D0FA',
    lockedMedal: { light: '#D5DCE6', dark: '#BAC5D4' },
    /** Ordered from fewest to most shots. */
    heatScale: HEAT_STEPS,
};

export type AppColors = typeof lightColors;

export const darkColors: AppColors = {
    ...brandColors,
    background: '#0A1422',
    surface: '#14233A',
    surfaceVariant: '#1B2D48',
    onSurface: '#F2F5F9',
    onSurfaceVariant: '#A3B2C6',
    outline: '#6B84A6',
    outlineVariant: '#273A56',
    primary: '#9CC4F5',
    onPrimary: '#0A1422',
    primaryContainer: '#1E3557',
    accentContainer: '#3D2C08',
    accentOutline: '#6B4E10',
    onAccentContainer: '#FFD98A',
    errorContainer: '#48171B',
    onErrorContainer: '#FFD2D1',
    surfaceDisabled: '#1E2E47',
    onSurfaceDisabled: '#6B84A6',
    backdrop: 'rgba(2, 6, 12, 0.7)',
    save: '#66AEFF',
    goal: '#FF7A78',
    onOutcome: '#0A1422',
    win: '#5AD48A',
    trendAverage: '#F6A821',
    ice: '#11233C',
    boards: '#6B84A6',
    rinkRedLine: '#C0545A',
    rinkBlueLine: '#3474BE',
    crease: '#6FA3D6',
    lockedMedal: { light: '#3B5070', dark: '#2A3E5B' },
    heatScale: [...HEAT_STEPS].reverse(),
};
