export * from './route-run';
export * from './simplify-runs';
