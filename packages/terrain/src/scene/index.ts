export * from './atlas';
export * from './scene';
export type { Texture, TextureSize } from './texture';
