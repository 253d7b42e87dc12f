import path from 'node:path';
import { defineConfig, mergeConfig } from 'vite';
import createReleaseConfig from '../../vite.config.mjs';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../.cache');
const suiteName = process.env.EMULATOR_SUITE ?? 'dev';

export default defineConfig(environment =>
  mergeConfig(createReleaseConfig(environment), {
    root: import.meta.dirname,
    define: { __EMULATOR_SUITE__: JSON.stringify(suiteName) },
    cacheDir: path.join(CACHE_DIRECTORY, 'vite', suiteName),
    build: { outDir: path.join(CACHE_DIRECTORY, 'web', suiteName) },
    server: { host: '127.0.0.1', strictPort: true },
  }),
);
