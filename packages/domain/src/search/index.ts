export { toSearchWords } from './normalize';
export * from './search-index';
