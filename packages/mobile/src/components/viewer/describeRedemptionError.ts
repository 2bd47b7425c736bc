import { ApiError, describeRequestError } from '../../services/api';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
    code_invalid: 'This code is no longer valid',
    code_not_found: 'We couldn’t find that code. Check each character and try again.',
    own_code: 'This is your own code. Send it to the person you’re inviting.',
    already_linked: 'You already follow this goaltender.',
};

export function describeRedemptionError(error: unknown): string {
    const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.code] : undefined;
    return message ?? describeRequestError(error, 'Connect to the internet to use this code.');
}
