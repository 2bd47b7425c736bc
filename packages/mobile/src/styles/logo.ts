import { brandColors } from './colors';

interface LogoLayer {
    d: string;
    fill: string;
    stroke?: string;
    strokeWidth?: number;
}

const SHELL_PATH =
    'M50 2C73 2 86 17 86 41C86 60 79 77 69 89C64 95 57 98 50 98C43 98 36 95 31 89C21 77 14 60 14 41C14 17 27 2 50 2Z';
const STRIPE_PATH = 'M43 2.5Q50 1.5 57 2.5L55 24H45Z';
const OPENING_PATH = 'M23 35Q50 25 77 35C77 52 72 63 66 70Q50 76 34 70C28 63 23 52 23 35Z';
const CAGE_PATH = 'M50 31V72M38 32.5Q36.5 53 42 71.5M62 32.5Q63.5 53 58 71.5M24.5 44Q50 39 75.5 44M28.5 57.5Q50 61 71.5 57.5';
const VENTS_PATH = 'M43.5 83V88M50 82V90M56.5 83V88';

export const LOGO_VIEW_BOX = '0 0 100 100';

/** The goaltender mask, as SVG path attributes in paint order. */
export const LOGO_LAYERS: LogoLayer[] = [
    { d: SHELL_PATH, fill: brandColors.onScoreboard },
    { d: STRIPE_PATH, fill: brandColors.accent },
    { d: OPENING_PATH, fill: brandColors.scoreboard },
    { d: CAGE_PATH, fill: 'none', stroke: brandColors.logoCage, strokeWidth: 2.4 },
    { d: VENTS_PATH, fill: 'none', stroke: brandColors.scoreboard, strokeWidth: 3 },
];
