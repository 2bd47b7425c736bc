export { addLiveUpdateListeners } from './listeners';
export { POLL_INTERVAL_MS } from './LiveConnection';
