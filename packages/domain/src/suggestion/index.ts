export * from './nearby-mountains';
export * from './outing';
export * from './seasonal-picks';
export * from './trail-suggestions';
