module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles Drizzle's SQL migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  overrides: [
    {
      // Bundles the worker of the 3D view as a string.
      test: (filePath) => filePath?.endsWith('createSceneMap.ts') ?? false,
      plugins: [['inline-import', { extensions: ['maplibre-gl-worker.mjs'] }]],
    },
  ],
};
