export { FirstDownloadProgress } from './FirstDownloadProgress';
export { ProblemCard } from './ProblemCard';
export { RejectionNotice } from './RejectionNotice';
export { SyncBanner } from './SyncBanner';
export { SyncChip } from './SyncChip';
