import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

// The xcode package, which parses the project file, ships no types.
type TargetEntry = [id: string, { buildConfigurationList: string }];
type ConfigurationEntry = [id: string, { buildSettings: { OTHER_LDFLAGS: string[] } }];

const WEAK_LINK_FLAG = '"-weak_framework AlarmKit"';

/** Weak-links AlarmKit, so that the app launches on the iOS versions that lack it. */
const withWeakAlarmKit: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(modConfig.modResults) as TargetEntry;
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      modConfig.modResults,
      appTarget.buildConfigurationList,
    ) as ConfigurationEntry[];
    for (const [, { buildSettings }] of configurations) {
      if (!buildSettings.OTHER_LDFLAGS.includes(WEAK_LINK_FLAG)) {
        buildSettings.OTHER_LDFLAGS.push(WEAK_LINK_FLAG);
      }
    }
    return modConfig;
  });

export default withWeakAlarmKit;
