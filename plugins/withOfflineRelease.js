const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes INTERNET from Android release builds through the manifest of the `release` source set.
 * `android.blockedPermissions` would also remove it from debug builds, which need it for Metro.
 * Expo has no typed mod for that manifest, so a dangerous mod writes the file.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOfflineRelease = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

module.exports = withOfflineRelease;
