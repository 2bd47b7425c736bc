export { ApiError, hasErrorCode, OfflineError } from './errors';
export { sendRequest } from './sendRequest';
