export * from './DuplicateLoggingNotice';
export * from './GameBreakdown';
export * from './ScheduledGameDetails';
export * from './UnfinishedGameActions';
