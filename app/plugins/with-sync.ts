import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** `CKContainer.default()` is the container named after the app. Nothing is pushed. */
const withICloud: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    Object.assign(mod.modResults, {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${mod.ios?.bundleIdentifier}`],
    });
    return mod;
  });

/**
 * For a CouchDB at home. Android cannot allow plain http by range of address, so the core keeps it
 * to the user's own network.
 */
const withOwnNetwork: ConfigPlugin = (config) => {
  const withReason = withInfoPlist(config, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription =
      'Notesort reaches your own network when your sync server, or a link that you save, is on it.';
    return mod;
  });
  return withAndroidManifest(withReason, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    $['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
};

/** expo-secure-store brings these in, and the password is never behind a fingerprint. */
const UNUSED_ON_ANDROID = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const withSync: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withOwnNetwork(withICloud(config)),
    UNUSED_ON_ANDROID,
  );

export default withSync;
