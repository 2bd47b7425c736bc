import { ApiError, describeRequestError } from '../../services/api';

const REFUSAL_MESSAGES: Record<string, string> = {
    code_invalid: 'This code is no longer valid',
    code_not_found: 'We couldn’t find that code. Check each character and try again.',
    own_code: 'This is your own code. Send it to the person you’re inviting.',
    already_linked: 'You already follow this goaltender.',
};

export function describeRedemptionError(error: unknown): string {
    const refusalMessage = error instanceof ApiError ? REFUSAL_MESSAGES[error.code] : undefined;
    return refusalMessage ?? describeRequestError(error, 'Connect to the internet to use this code.');
}
