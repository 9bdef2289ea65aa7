export * from './arrival';
export * from './progress';
export { projectOntoRoute } from './projection';
export * from './remainder';
export * from './return-route';
export { createRoute, getPointAtDistance, type Route } from './route';
export * from './simplify';
