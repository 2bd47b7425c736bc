export * from './captions';
export * from './heatMapLabel';
export * from './totalsTable';
export * from './trendLayout';
