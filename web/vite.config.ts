import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react(), tailwindcss()],
  worker: { format: 'es' },
  build: {
    sourcemap: true,
    // MapLibre alone is larger than the default limit.
    chunkSizeWarningLimit: 2000,
  },
});
