export * from './declination';
export * from './label-layout';
export * from './orientation';
export * from './peak-selection';
export * from './projection';
export * from './sight-line';
