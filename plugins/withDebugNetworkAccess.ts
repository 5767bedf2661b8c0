import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  // A build type's manifest has the higher merge priority, so this element replaces the main one's removal.
  manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}

/** Gives Android debug builds the network permission that `blockedPermissions` removes, to reach Metro. */
const withDebugNetworkAccess: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

export default withDebugNetworkAccess;
