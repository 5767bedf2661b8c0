import { cp } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, `plugins/${RESOURCE_NAME}.xml`),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` alone still lets the app's data be transferred to a new phone. */
const withoutDataExtraction: ConfigPlugin = (config) => withRulesAttribute(withRulesResource(config));

export default withoutDataExtraction;
