const {AndroidConfig} = require('expo/config-plugins');

const under = (prefix, names) =>
  names.split(' ').map(name => `${prefix}.permission.${name}`);

/** What libraries add to the merged manifest for features that go unused. */
const UNUSED = [
  // Expo's template, expo-file-system and expo-network.
  under('android', 'SYSTEM_ALERT_WINDOW ACCESS_WIFI_STATE'),
  under('android', 'READ_EXTERNAL_STORAGE WRITE_EXTERNAL_STORAGE'),
  // Notifee. Due-date alerts need no exact alarm.
  under('android', 'SCHEDULE_EXACT_ALARM USE_FULL_SCREEN_INTENT'),
  under('android', 'FOREGROUND_SERVICE FOREGROUND_SERVICE_DATA_SYNC'),
  under('android', 'ACCESS_NOTIFICATION_POLICY BROADCAST_CLOSE_SYSTEM_DIALOGS'),
  // expo-notifications: Firebase, install attribution and launcher badges.
  under('com.google.android.c2dm', 'RECEIVE'),
  under('com.google.android.finsky', 'BIND_GET_INSTALL_REFERRER_SERVICE'),
  under('android', 'READ_APP_BADGE'),
  under('com.anddoes.launcher', 'UPDATE_COUNT'),
  under('com.htc.launcher', 'READ_SETTINGS UPDATE_SHORTCUT'),
  under('com.huawei.android.launcher', 'CHANGE_BADGE'),
  under('com.huawei.android.launcher', 'READ_SETTINGS WRITE_SETTINGS'),
  under('com.majeur.launcher', 'UPDATE_BADGE'),
  under('com.oppo.launcher', 'READ_SETTINGS WRITE_SETTINGS'),
  under('com.sec.android.provider.badge', 'READ WRITE'),
  under('com.sonyericsson.home', 'BROADCAST_BADGE'),
  under('com.sonymobile.home', 'PROVIDER_INSERT_BADGE'),
  under('me.everything.badger', 'BADGE_COUNT_READ BADGE_COUNT_WRITE'),
].flat();

module.exports = function withNeededPermissions(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED);
};
