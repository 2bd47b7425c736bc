export { describeBadgeStatus, formatAwardStatistic, formatBadgeName, formatBadgeProgress, formatBadgeRequirement } from './labels';
export { selectBadgeStatuses, selectIsCelebrationQueued } from './selectors';
export { achievementsReducer, celebrationEnded, celebrationQueued } from './slice';
