import path from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './vite/worklets-plugin.mjs';

const rootDirectory = import.meta.dirname;
const cacheDirectory = path.join(rootDirectory, '../../../node_modules/.cache');
const workletsPlugin = createWorkletsPlugin(path.join(cacheDirectory, 'worklets'));
const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:3000';

// The `.web.*` extensions select the web builds that rendering libraries ship themselves.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.mjs', '.js', '.tsx', '.ts', '.jsx', '.json'],
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: rootDirectory,
  cacheDir: path.join(cacheDirectory, 'vite'),
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  plugins: [workletsPlugin],
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  server: {
    host: 'localhost',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: { '^/(api/|dev/|terms|privacy|delete-account)': { target: apiUrl, ws: true } },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map((fileName) => path.join(rootDirectory, fileName)),
      moduleTypes,
    },
  },
}));
