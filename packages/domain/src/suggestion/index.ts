export * from './nearby-mountains';
export * from './return-leg';
export * from './seasonal-picks';
export * from './trail-suggestions';
