export * from './locality-table';
