export * from './compass';
export * from './korea';
export * from './national-point-number';
