export * from './clusters';
export * from './quadtree';
