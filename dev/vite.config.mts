import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { createRequire } from 'node:module';
import { defineConfig, type Plugin } from 'vite';

const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS, '.json'];

const { plugins: babelPlugins } = createRequire(import.meta.url)('../babel.config.js');

/** Applies Metro's Babel plugins to the components and hooks. */
const babelPlugin: Plugin = {
  name: 'babel',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /(\.tsx|\/use\w+\.ts)$/, exclude: /node_modules/ } },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: babelPlugins,
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [babelPlugin, react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  // Babel adds the compiler's import after Vite's dependency scan, which would reload the first page.
  optimizeDeps: { include: ['react/compiler-runtime'], rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 8000,
  },
  server: { host: '127.0.0.1' },
  // Without the header, Vite compresses the bundle and CanvasKit again for every browser test.
  preview: { host: '127.0.0.1', headers: { 'Content-Encoding': 'identity' } },
}));
