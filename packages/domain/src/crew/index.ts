export * from './alerts';
export * from './crew';
export * from './fix-selector';
export * from './route-flags';
export * from './route-tracking';
export * from './status';
