const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config of the app. dev/ is a second `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // All checkouts share Metro's cache. Its keys omit two values that Expo compiles into modules:
  // the absolute path of a DOM component, and environment variables.
  config.cacheVersion = `${projectRoot} ${apiUrl}`;
  config.transformer.getTransformOptions = async (_entryFiles, { dev }) => {
    if (!dev) assertReleaseApiUrl(apiUrl);
    // With inline requires, a module such as the chart library is evaluated at its first use, not
    // at launch. An import that is needed only for its side effects must have no binding.
    return { transform: { experimentalImportSupport: true, inlineRequires: true } };
  };
  return config;
};

/** The URL is compiled into the bundle, and release builds refuse plain HTTP. */
function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL (${apiUrl}) must be the https URL of the Sidehill server`);
  }
}
