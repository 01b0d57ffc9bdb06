import {join} from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';
import {DATA_DIRECTORY, PROJECT_DIRECTORY} from '../dataPaths';
import {PREVIEW_HOST, PREVIEW_PORT} from '../previewAddress';
import {createStandInsPlugin} from './standInsPlugin';

const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'src');
const CACHE_DIRECTORY = join(DATA_DIRECTORY, 'vite');

/** React Native libraries ship their browser implementations as `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const define = {__DEV__: 'true', global: 'globalThis'};

/** Bundled at start-up. Vite would otherwise reload the page when it discovers one. */
const BUNDLED_DEPENDENCIES = [
  '@gorhom/bottom-sheet',
  '@hookform/resolvers/zod',
  '@react-native-vector-icons/ionicons/static',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  '@tanstack/react-query',
  'async-mutex',
  'i18next',
  'pdfjs-dist',
  'qrcode',
  'react',
  'react/jsx-dev-runtime',
  'react-dom',
  'react-dom/client',
  'react-hook-form',
  'react-i18next',
  'react-native',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'zod',
];

/** Reanimated's hooks need the closures that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'sangu:worklets',
  enforce: 'pre',
  async transform(code, path) {
    if (!path.startsWith(SOURCE_DIRECTORY) || !/react-native-reanimated|'worklet'/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: path,
      configFile: false,
      retainLines: true,
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

/** The libraries' source maps are inlined, and would more than double each page load. */
const dropLibraryMapsPlugin: Plugin = {
  name: 'sangu:drop-library-maps',
  transform: (code, path) =>
    path.startsWith(CACHE_DIRECTORY) ? {code, map: {mappings: ''}} : null,
};

export const viteConfig: InlineConfig = {
  configFile: false,
  root: join(PROJECT_DIRECTORY, 'dev', 'browser'),
  cacheDir: CACHE_DIRECTORY,
  appType: 'mpa',
  logLevel: 'error',
  plugins: [workletsPlugin, dropLibraryMapsPlugin, createStandInsPlugin()],
  define,
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    noDiscovery: true,
    include: BUNDLED_DEPENDENCIES,
    rolldownOptions: {resolve: {extensions}, transform: {define}, moduleTypes: {'.js': 'jsx'}},
  },
  server: {host: PREVIEW_HOST, port: PREVIEW_PORT, strictPort: true, cors: false},
};
