export * from './theme-context';
export * from './tokens';
