const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');
const {withXmlResource} = require('./android-xml');

// Android's default, 6 MB, is too little for an accountant's records.
const CACHE_LIMIT_MB = '32';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup` alone does not stop a phone-to-phone copy.
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>`;

/** Keeps the app's storage out of every backup, and sizes it for the cache. */
module.exports = function withPrivateStorage(config) {
  config.android.allowBackup = false;
  config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup = true;
  withXmlResource(config, {
    attribute: 'android:dataExtractionRules',
    name: 'no_extraction',
    xml: () => EXTRACTION_RULES,
  });
  return withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      CACHE_LIMIT_MB,
    );
    return mod;
  });
};
