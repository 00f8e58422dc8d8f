import { defineConfig } from 'vite';
import { standInRoutes } from './dev/server';

// Libraries ship their own browser builds as `.web.js`, and some leave JSX in `.js` files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: 'dev/web',
  cacheDir: '../../.cache/vite',
  plugins: standInRoutes(),
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
