export * from './path';
export { isValidPosition } from './point-validation';
export { buildSpeedRuns, SpeedRunBuilder } from './speed-runs';
export * from './stop-detector';
export * from './track-analyzer';
export * from './types';
