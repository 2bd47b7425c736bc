export { describeRequestError } from './describeRequestError';
export { ApiError, hasErrorCode, OfflineError, SessionEndedError } from './errors';
export { sendRequest } from './sendRequest';
