export * from './GoalsOnNet';
export * from './HeatMap';
export * from './PeriodTable';
