export * from './camera';
export * from './mountain-view';
export * from './route-view';
export * from './scene-point';
