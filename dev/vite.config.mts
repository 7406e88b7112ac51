import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web` extensions select the libraries' own browser builds. The app has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries ship JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: import.meta.dirname,
  server: { host: '127.0.0.1' },
  plugins: [react({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  define: { global: 'globalThis', __DEV__: true, 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes },
  },
});
