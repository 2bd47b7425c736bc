export * from './FieldRow';
export * from './gameDescriptions';
export * from './GameFormatFields';
export * from './gameFormatSchema';
export * from './GameRow';
export * from './gameSchedule';
export * from './GameTiles';
export * from './LiveChip';
