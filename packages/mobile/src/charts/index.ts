export * from './captions';
export * from './heatMapLabel';
export * from './rinkPalette';
export * from './totalsTable';
export * from './trendLayout';
