import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { version } from '../../../package.json';
import { prebuildProject, resolveAutolinking, RINGTONE_FILE_NAMES } from '../prebuild';
import { createTemporaryDirectory } from '../repository';

const projectDirectory = createTemporaryDirectory();

const readText = (file) => readFileSync(path.join(projectDirectory, 'ios', file), 'utf8');
const readPlist = (file) => plist.parse(readText(`Pandawn/${file}`));
const readPodfileProperties = () => JSON.parse(readText('Podfile.properties.json'));

beforeAll(() => prebuildProject('ios', projectDirectory));
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Info.plist', () => {
  test.each([
    'NSAlarmKitUsageDescription',
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])("has the app's own text for %s", (key) => {
    expect(readPlist('Info.plist')[key]).toMatch(/^Pandawn /);
  });

  test('has the version of package.json', () => {
    expect(readPlist('Info.plist').CFBundleShortVersionString).toBe(version);
  });

  test('declares no background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toBeUndefined();
  });

  test('declares the scene delegate that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('follows the system appearance', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });
});

test('the app delegate leaves starting React Native to the scene delegate', () => {
  expect(readText('Pandawn/AppDelegate.swift')).not.toContain('startReactNative');
});

test('the only entitlement is for time-sensitive notifications', () => {
  expect(readPlist('Pandawn.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('the app target', () => {
  let project;
  let targetId;
  let target;

  const getBuildSettings = (buildConfiguration) =>
    IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { buildConfiguration }).buildSettings;

  beforeAll(() => {
    project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, 'Pandawn');
  });

  test('has the application id', () => {
    expect(getBuildSettings('Release').PRODUCT_BUNDLE_IDENTIFIER).toBe('"app.pandawn"');
  });

  test('compiles the directory that holds the alarm intents', () => {
    const groups = project.hash.project.objects.PBXFileSystemSynchronizedRootGroup;

    const groupPaths = target.fileSystemSynchronizedGroups.map(({ value }) => groups[value].path);

    expect(groupPaths).toEqual(['../modules/system-alarm/ios']);
  });

  test.each(['Debug', 'Release'])('weak-links AlarmKit in %s', (buildConfiguration) => {
    expect(getBuildSettings(buildConfiguration).OTHER_LDFLAGS).toContain('"-weak_framework AlarmKit"');
  });

  test.each([...RINGTONE_FILE_NAMES, 'PrivacyInfo.xcprivacy'])('copies %s into the bundle', (fileName) => {
    const { files } = project.pbxResourcesBuildPhaseObj(targetId);

    expect(files.map(({ comment }) => comment)).toContain(`${fileName} in Resources`);
  });
});

describe('autolinking', () => {
  const { modules } = resolveAutolinking('apple');

  test.each(['BackupExclusionModule', 'FrameReaderModule'])('registers %s', (className) => {
    const classNames = modules.flatMap((linkedModule) => linkedModule.modules).map((entry) => entry.class);

    expect(classNames).toContain(className);
  });

  test('looks for the inline system-alarm module', () => {
    const directories = JSON.parse(readPodfileProperties()['expo.inlineModules.watchedDirectories']);

    expect(directories).toEqual(['modules/system-alarm/ios']);
  });

  test('leaves the barcode scanner out', () => {
    expect(readPodfileProperties()['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
});
