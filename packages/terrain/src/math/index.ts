export * from './interpolation';
export * from './noise';
export * from './series';
