import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship their browser implementations as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { chunkSizeWarningLimit: 3000 },
}));
