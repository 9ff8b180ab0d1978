import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [
      ...EXTENSIONS.map(ending => `.web${ending}`),
      ...EXTENSIONS,
      '.json',
    ],
  },
  build: {
    // Served from this machine, where readable stack traces are worth more than size.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // The action sheet ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false, moduleLevelDirective: false },
    },
  },
});
