export * from './arrival';
export * from './progress';
export { projectOntoRoute, type RouteProjection } from './projection';
export { createRoute, getPointAtDistance, type Route } from './route';
export * from './simplify';
