export * from './duplicateLogging';
export * from './gameEnding';
export * from './periods';
export * from './scoresheet';
export * from './shotLocations';
