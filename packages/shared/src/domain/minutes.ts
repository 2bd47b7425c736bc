import { LIMITS } from './constants';

export type MinutesError = 'empty' | 'invalid_format' | 'negative' | 'too_large';
export type MinutesParseResult = { isValid: true; minutes: number } | { isValid: false; error: MinutesError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;

function parseUnsignedMinutes(text: string): number | null {
    const clockMatch = CLOCK_PATTERN.exec(text);
    if (clockMatch) {
        return Number(clockMatch[1]) + Number(clockMatch[2]) / 60;
    }
    return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Parses minutes played, typed as `22.5`, `22,5` or `22:30`. */
export function parseMinutes(text: string): MinutesParseResult {
    const trimmedText = text.trim();
    if (trimmedText === '') {
        return { isValid: false, error: 'empty' };
    }
    const minutes = parseUnsignedMinutes(trimmedText.replace(/^-/, ''));
    if (minutes === null) {
        return { isValid: false, error: 'invalid_format' };
    }
    if (trimmedText.startsWith('-')) {
        return { isValid: false, error: 'negative' };
    }
    return minutes > LIMITS.maxMinutesPlayed ? { isValid: false, error: 'too_large' } : { isValid: true, minutes };
}

/** Formats to the nearest second, as `45` or `22:30`. `parseMinutes` accepts the result. */
export function formatMinutes(minutes: number): string {
    const totalSeconds = Math.round(minutes * 60);
    const wholeMinutes = Math.floor(totalSeconds / 60);
    const seconds = totalSeconds % 60;
    return seconds === 0 ? String(wholeMinutes) : `${wholeMinutes}:${String(seconds).padStart(2, '0')}`;
}
