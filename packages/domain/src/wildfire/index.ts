export * from './fire-risk';
export * from './moisture-codes';
