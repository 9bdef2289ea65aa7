export * from './elevation-grid';
export * from './encoding';
export * from './filters';
export * from './hgt';
export * from './merge-grids';
export * from './resampling';
