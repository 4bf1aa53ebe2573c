import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// React Native libraries ship their own browser renderers as `.web.*` files. src/ has none.
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...BASE_EXTENSIONS.map(suffix => `.web${suffix}`), ...BASE_EXTENSIONS, '.json'];

const APP_WORKLET_FILTER = {
  id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
  code: /worklet|react-native-(reanimated|gesture-handler)/,
};
const LIBRARY_WORKLET_FILTER = {
  id: /node_modules\/react-native-(reanimated|gesture-handler|worklets)\/lib\/.*\.js$/,
};

function getParserPlugins(filename) {
  if (filename.endsWith('.ts')) return ['typescript'];
  return filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['jsx'];
}

/** Applies the Babel plugin that Metro applies, which turns marked functions into worklets. */
function createWorkletPlugin(filter) {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter,
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: getParserPlugins(filename) },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code, map };
      },
    },
  };
}

export default defineConfig(({ mode, command }) => ({
  root: 'dev',
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  plugins: [
    createWorkletPlugin(APP_WORKLET_FILTER),
    command === 'build' && createWorkletPlugin(LIBRARY_WORKLET_FILTER),
  ],
  optimizeDeps: {
    // The dependency scan does not follow workers.
    include: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletPlugin(LIBRARY_WORKLET_FILTER)],
    },
  },
  build: { outDir: '../build/browser', emptyOutDir: true },
  server: { host: '127.0.0.1' },
}));
