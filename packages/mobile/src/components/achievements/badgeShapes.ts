import type { BadgeFamily } from '@creasebook/shared';

/** The size of the coordinate system of the shield paths. */
export const SHIELD_SIZE = { width: 100, height: 120 };

export const SHIELD_RIM_PATH =
    'M48.5 1.4a4 4 0 0 1 3 0Q73 12 95 15a3.5 3.5 0 0 1 3 3.5V58c0 29-19 50-46.6 60.7a4 4 0 0 1-2.8 0C21 108 2 87 2 58V18.5A3.5 3.5 0 0 1 5 15Q27 12 48.5 1.4Z';
export const SHIELD_FIELD_PATH = 'M50 9Q70 18.5 90.5 22V58c0 24.5-16 43-40.5 53.2C25.5 101 9.5 82.5 9.5 58V22Q30 18.5 50 9Z';
export const SHIELD_INLAY_PATH = 'M50 13Q68.5 21.5 87 25V58c0 22.5-14.5 39.5-37 49.3C27.5 97.5 13 80.5 13 58V25Q31.5 21.5 50 13Z';
export const SHIELD_HIGHLIGHT_PATH = 'M50 9V111.2C25.5 101 9.5 82.5 9.5 58V22Q30 18.5 50 9Z';

/** A five-pointed star around the origin. */
export const STAR_PATH = 'M0-3.8 1.1-1.4 3.7-1.1 1.8.7 2.3 3.2 0 2-2.3 3.2-1.8.7-3.7-1.1-1.1-1.4Z';

/** A path with `strokeWidth` is stroked; any other is filled. */
interface EmblemLayer {
    path: string;
    strokeWidth?: number;
}

/** Each emblem fits a 40 by 40 box. */
export const EMBLEMS: Record<BadgeFamily, EmblemLayer[]> = {
    // A brick wall.
    shutout: [
        { path: 'M1 5h18v9H1ZM21 5h18v9H21Z' },
        { path: 'M1 16h8v9H1ZM11 16h18v9H11ZM31 16h8v9h-8Z' },
        { path: 'M1 27h18v9H1ZM21 27h18v9H21Z' },
    ],
    // A flame.
    save_streak: [
        {
            path: 'M21.5 0c.5 7 5 10.5 8.5 15 2.5 3.2 4 6.5 4 10.5a14 14 0 0 1-28 0c0-4.5 2-8.5 5.2-11.5.4 3 1.6 4.9 3.5 5.8C13.8 12 16 5 21.5 0ZM20.6 21.5c-3.6 3-6.2 5.7-6.2 8.9a5.6 5.6 0 0 0 11.2 0c0-3.4-3.9-5-5-8.9Z',
        },
    ],
    // A stopped puck.
    career_saves: [
        { path: 'M1 19a19 7.5 0 1 1 38 0 19 7.5 0 1 1-38 0Z' },
        { path: 'M1 23.5C4 27 11.5 28.8 20 28.8S36 27 39 23.5V31.5a19 7.5 0 0 1-38 0Z' },
        { path: 'M20 1.5v6M8 4l3 4.5M32 4l-3 4.5', strokeWidth: 2.6 },
    ],
    // Crossed goalie sticks.
    games_played: [
        {
            path: 'M31 1 33.8 2.4 26 18 26.8 19.6 19.3 34.5Q17.5 38 13.5 38H1.5Q0 38 0 36.5V33.5Q0 32 1.5 32H11.5Q13.5 32 14.4 30.2L21.4 16.9 23.2 16.6Z',
        },
        {
            path: 'M9 1 6.2 2.4 14 18 13.2 19.6 20.7 34.5Q22.5 38 26.5 38H38.5Q40 38 40 36.5V33.5Q40 32 38.5 32H28.5Q26.5 32 25.6 30.2L18.6 16.9 16.8 16.6Z',
        },
    ],
    // A padlock in a goal frame.
    career_shutouts: [
        { path: 'M0 36V10a5 5 0 0 1 5-5h30a5 5 0 0 1 5 5v26', strokeWidth: 3.4 },
        { path: 'M14.5 22v-4.5a5.5 5.5 0 0 1 11 0V22', strokeWidth: 2.8 },
        {
            path: 'M12 21.5h16a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H12a2 2 0 0 1-2-2v-12a2 2 0 0 1 2-2ZM18.8 30v3.8h2.4V30a2.6 2.6 0 1 0-2.4 0Z',
        },
    ],
};
