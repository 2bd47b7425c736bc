export * from './captions';
export * from './heatMapCell';
export * from './rinkPalette';
export * from './totalsTable';
export * from './trendLayout';
