export * from './color';
export * from './light';
export * from './topographic-relief';
