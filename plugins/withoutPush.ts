import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const FIREBASE_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

/** Limits expo-notifications to local notifications. List it before that plugin: mods run in reverse. */
const withoutPush: ConfigPlugin = (config) => withoutFirebaseAutoInit(withoutPushEntitlement(config));

export default withoutPush;
