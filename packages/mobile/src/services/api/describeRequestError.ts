import moment from 'moment';

import { ApiError, OfflineError, SessionEndedError } from './errors';

const DEFAULT_OFFLINE_MESSAGE = 'This needs a connection. Connect and try again.';
const MIN_DISPLAYED_DELAY_MS = 60_000;

/** Returns the user-facing message for a failure that any request can have. */
export function describeRequestError(error: unknown, offlineMessage = DEFAULT_OFFLINE_MESSAGE): string {
    if (error instanceof OfflineError) {
        return offlineMessage;
    }
    if (error instanceof SessionEndedError) {
        return 'This phone no longer has access to that profile. Restore it with its recovery email.';
    }
    if (error instanceof ApiError && error.status === 429) {
        const delay = moment.duration(Math.max(error.retryAfterMs ?? 0, MIN_DISPLAYED_DELAY_MS));
        return `Too many tries. Try again in ${delay.humanize()}.`;
    }
    if (error instanceof ApiError && error.status >= 500) {
        return 'Creasebook is having trouble right now. Try again in a few minutes.';
    }
    return 'Something went wrong. Try again.';
}
