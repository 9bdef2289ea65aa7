export * from './interpolation';
export * from './noise';
