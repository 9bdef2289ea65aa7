export * from './clusters';
export * from './overlaps';
export * from './quadtree';
