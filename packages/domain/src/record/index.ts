export * from './hike-record';
export * from './id-checksum';
export * from './monthly-totals';
export * from './outline';
export * from './slices';
export * from './track-file';
export * from './track-hash';
export * from './track-summary';
