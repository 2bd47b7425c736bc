export * from './calculateBadges';
export * from './definitions';
