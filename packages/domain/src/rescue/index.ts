export * from './compass';
export * from './decimal-degrees';
export * from './korea';
export * from './national-point-number';
