export * from './achievements';
export * from './badges';
export * from './hike';
export * from './missions';
export * from './ranking-scores';
export * from './section-coverage';
export * from './walked-distance';
