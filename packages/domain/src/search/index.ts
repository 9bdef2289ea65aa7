export { toSearchWords } from './normalize';
export * from './region-search';
export * from './search-index';
