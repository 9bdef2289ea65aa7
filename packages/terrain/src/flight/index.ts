export * from './approximate-grid';
export * from './flight';
export * from './flight-area';
export * from './plan-flight';
export * from './sight-line';
