export * from './panoramas';
export { RidgeIllustration } from './RidgeIllustration';
export * from './vignettes';
