module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles Drizzle's SQL migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
