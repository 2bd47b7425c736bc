export * from './buildReport';
