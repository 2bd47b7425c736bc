export * from './seasonDescriptions';
export * from './SeasonFigures';
export * from './seasonFormSchema';
export * from './SeasonFormScreen';
export * from './SeasonRequiredScreen';
export * from './SeasonRow';
