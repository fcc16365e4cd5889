import {
  AndroidConfig,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const UNUSED_ON_ANDROID = [
  // expo-calendar: events are only read.
  'android.permission.WRITE_CALENDAR',
  // expo-notifications: nothing is pushed, and the icon has no badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Takes back what the notification, task and calendar packages ask for and the app never uses.
 * List it before them: the first plugin in the list edits each file last.
 */
const withOnlyLocalReminders: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  const withoutFetch = withInfoPlist(withoutPush, (info) => {
    const modes = info.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch') ?? [];
    if (modes.length > 0) info.modResults.UIBackgroundModes = modes;
    else delete info.modResults.UIBackgroundModes;
    return info;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(withoutFetch, UNUSED_ON_ANDROID);
};

export default withOnlyLocalReminders;
