export * from './mountain-filter';
