import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

export default defineConfig({
  plugins: [
    react(),
    tailwindcss(),
    VitePWA({
      strategies: 'injectManifest',
      srcDir: 'src',
      filename: 'serviceWorker.ts',
      injectRegister: 'script-defer',
      injectManifest: { globPatterns: ['**/*.{html,js,css,woff2}'] },
      manifest: false,
    }),
  ],
  worker: { format: 'es' },
  build: {
    sourcemap: true,
    // MapLibre alone is larger than the default limit.
    chunkSizeWarningLimit: 2000,
  },
});
