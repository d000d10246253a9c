import path from 'node:path';

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** The React Native libraries ship their browser code in `.web` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Skia requires this module only for Metro's numeric asset ids, which a browser never has. */
const EXTERNAL_MODULES = [/\/Libraries\/Image\/AssetRegistry$/];

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, 'preview'),
  cacheDir: path.join(import.meta.dirname, '../.cache/vite'),
  clearScreen: false,
  assetsInclude: ['**/*.onnx'],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      external: EXTERNAL_MODULES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { external: EXTERNAL_MODULES },
  },
  plugins: [
    react(),
    babel({
      include: /\/app\/src\//,
      presets: [
        {
          preset: { plugins: ['react-native-worklets/plugin'] },
          rolldown: { filter: { code: /reanimated|gesture-handler|worklet/ } },
        },
      ],
    }),
  ],
}));
