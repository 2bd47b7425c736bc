export * from './AnalyticsLinks';
export { ANALYTICS_TABS, type AnalyticsTab, AnalyticsTabs } from './AnalyticsTabs';
export * from './GoalsOnNet';
export * from './HeatMapCaption';
export * from './HeatMapGrid';
export * from './PeriodTable';
