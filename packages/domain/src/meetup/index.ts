export * from './local-date-time';
export * from './schedule';
