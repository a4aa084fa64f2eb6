import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react(), tailwindcss()],
  worker: { format: 'es' },
  // MapLibre alone is larger than the default limit.
  build: { chunkSizeWarningLimit: 2000 },
});
