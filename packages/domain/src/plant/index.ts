export * from './description';
export * from './plant';
export * from './toxicity';
