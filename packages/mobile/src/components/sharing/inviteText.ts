import { LIMITS, type ShareLink } from '@creasebook/shared';

import { formatWeekdayDate } from '../../formatting';

const LABELLED_CODE_PATTERN = new RegExp(`Enter this code: ([A-Z0-9]{${LIMITS.inviteCodeLength}})\\b`);
const BARE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${LIMITS.inviteCodeLength}}$`);
/** An upper-case word in the server's alphabet, which omits 0, 1, I, L and O. */
const CODE_WORD_PATTERN = new RegExp(`\\b[A-HJKMNP-Z2-9]{${LIMITS.inviteCodeLength}}\\b`, 'g');

export function createInviteMessage({ ownerName, code, expiresAt }: ShareLink): string {
    return [
        `Follow ${ownerName}’s hockey games on Creasebook.`,
        '',
        '1. Install the Creasebook app and tap Sign in.',
        '2. Choose Viewer.',
        `3. Enter this code: ${code}`,
        '',
        `The code works once, and is good until ${formatWeekdayDate(expiresAt)}.`,
    ].join('\n');
}

/**
 * Returns the invite code in pasted `text`, or null. `text` can be a code with any letter case, spaces and dashes, the
 * whole invite message, or a sentence with exactly one word that looks like a code.
 */
export function findInviteCode(text: string): string | null {
    const bareCode = text.replace(/[\s\-–—]/g, '').toUpperCase();
    if (BARE_CODE_PATTERN.test(bareCode)) {
        return bareCode;
    }
    const codeWords = text.match(CODE_WORD_PATTERN);
    return LABELLED_CODE_PATTERN.exec(text)?.[1] ?? (codeWords?.length === 1 ? codeWords[0] : null);
}
