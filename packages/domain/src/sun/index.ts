export * from './start-advice';
export * from './sun-times';
