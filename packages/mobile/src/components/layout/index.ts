export * from './ListScreen';
export * from './navigateBack';
export * from './NotFoundScreen';
export * from './Screen';
export * from './ScreenFrame';
export * from './ScreenHeader';
export * from './useScrollProps';
