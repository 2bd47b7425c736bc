export { AnalyticsScreen as default } from '../../../../src/screens/analytics/AnalyticsScreen';
