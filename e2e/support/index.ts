export { expect } from '@playwright/test';

export * from './accounts';
export * from './benchmarks';
export * from './device';
export * from './environment';
export * from './fixtures';
export * from './screenshots';
