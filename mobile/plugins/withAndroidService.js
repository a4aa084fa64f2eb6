const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares the service `name` in the app's manifest, which overrides a library's declaration. */
module.exports = function withAndroidService(config, { name, attributes }) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== name,
    );
    application.service = [...otherServices, { $: { 'android:name': name, ...attributes } }];
    return modConfig;
  });
};
