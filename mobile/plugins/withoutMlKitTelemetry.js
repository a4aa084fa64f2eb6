const withAndroidService = require('./withAndroidService');

/**
 * expo-camera scans QR codes with Google's ML Kit, which reports usage to Google. Without this
 * service it finds no backend to report to.
 */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidService(config, {
    name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    attributes: { 'tools:node': 'remove' },
  });
};
