export { createHttpClient } from './createHttpClient';
export { ApiError, hasErrorCode, OfflineError } from './errors';
