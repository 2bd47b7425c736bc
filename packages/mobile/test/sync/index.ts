export * from './HeadlessPhone';
export * from './logging';
