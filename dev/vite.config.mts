import { defineConfig } from 'vite';

const apiUrl = `http://127.0.0.1:${process.env.PORT || 4000}`;

// The libraries ship their own web builds as `.web.js` files.
const extensions = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': { target: apiUrl, rewrite: path => path.replace(/^\/api/, '') },
    },
  },
});
