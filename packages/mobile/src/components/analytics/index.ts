export * from './AnalyticsLinks';
export * from './CompareTab';
export * from './GoalsOnNet';
export * from './HeatMap';
export * from './HeatMapTab';
export * from './PeriodsTab';
export * from './PeriodTable';
export * from './TrendTab';
