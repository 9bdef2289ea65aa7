export * from './gpx-error';
export * from './parse-gpx';
export * from './write-gpx';
