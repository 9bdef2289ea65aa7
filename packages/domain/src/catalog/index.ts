export * from './bundle';
export * from './catalog';
export * from './mountain';
export * from './mountain-index';
export * from './poi';
export * from './region';
export * from './trail';
