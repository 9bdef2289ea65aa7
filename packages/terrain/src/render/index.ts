export * from './frame';
export * from './ray-caster';
export * from './route-projection';
export * from './upscale';
