import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: path.join(import.meta.dirname, 'web'),
    publicDir: path.join(import.meta.dirname, 'web/public'),
    plugins: [react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: {
      outDir: path.join(import.meta.dirname, 'dist/web'),
      emptyOutDir: true,
      // React Native for Web, Paper and the Firebase SDK are all needed by the first screen.
      chunkSizeWarningLimit: 2500,
      rolldownOptions: { moduleTypes },
    },
  };
});
