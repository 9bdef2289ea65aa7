export * from './stories';
export * from './transcript';
