export { moveValueToBackup, removeBackups } from './backups';
export { createGameEntry, createOwnerCache, createSeasonEntry, getSyncedGame } from './entries';
export { DEVICE_ID_FORMAT } from './formats';
export { DEVICE_ID_KEY, getCacheKey, getUserValueKey } from './keys';
export { gameWithShotsSchema, seasonSchema } from './recordSchemas';
export { StorageSnapshot } from './StorageSnapshot';
export { type StorageContent, StorageWriter } from './StorageWriter';
export type { CacheScope, GameEntry, OwnerCache, OwnerCaches, Rejection, SeasonEntry } from './types';
export type { ValueFormat } from './valueFormat';
