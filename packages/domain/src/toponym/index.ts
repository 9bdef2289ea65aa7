export * from './korean-name';
