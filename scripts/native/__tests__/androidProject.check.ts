import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { version } from '../../../package.json';
import { prebuildProject, resolveAutolinking, RINGTONE_FILE_NAMES } from '../prebuild';
import { createTemporaryDirectory, REPOSITORY_ROOT } from '../repository';

const projectDirectory = createTemporaryDirectory();

const resolvePath = (file) => path.join(projectDirectory, 'android', file);
const readText = (file) => readFileSync(resolvePath(file), 'utf8');
const readXml = (file) => XML.parseXMLAsync(readText(file));
const readManifest = async (sourceSet) =>
  (await readXml(`app/src/${sourceSet}/AndroidManifest.xml`)).manifest;
const getNames = (elements) => elements.map((element) => element.$['android:name']);

beforeAll(() => prebuildProject('android', projectDirectory));
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the release manifest', () => {
  let manifest;
  let application;

  beforeAll(async () => {
    manifest = await readManifest('main');
    [application] = manifest.application;
  });

  test.each([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.RECORD_AUDIO',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from every library', (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  test('requests no unexpected permission', () => {
    const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(getNames(requested).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('switches Firebase auto-initialization off', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('disallows backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes photos, records and triggers from %s',
    async (mode) => {
      const resource = application.$['android:dataExtractionRules'].replace('@', '');

      const rules = (await readXml(`app/src/main/res/${resource}.xml`))['data-extraction-rules'];

      const excludedDomains = rules[mode][0].exclude.map(({ $ }) => $.domain);
      expect(excludedDomains).toEqual(expect.arrayContaining(['file', 'database', 'device_sharedpref']));
    },
  );

  test('keeps the activity behind the lock screen by default', () => {
    expect(application.activity[0].$).not.toHaveProperty('android:showWhenLocked');
  });

  test('locks the activity to portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('declares no media playback service', () => {
    expect(application.service).toBeUndefined();
  });
});

test.each(['debug', 'debugOptimized'])('the %s manifest restores network access', async (buildType) => {
  const manifest = await readManifest(buildType);

  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
  });
});

describe('the Gradle project', () => {
  test.each(["applicationId 'app.pandawn'", `versionName "${version}"`])('sets %s', (setting) => {
    expect(readText('app/build.gradle')).toContain(setting);
  });

  test.each(['android.minSdkVersion=26', 'expo.camera.barcode-scanner-enabled=false'])(
    'sets %s',
    (setting) => {
      expect(readText('gradle.properties')).toContain(setting);
    },
  );

  test('holds every ringtone as a raw resource', () => {
    expect(readdirSync(resolvePath('app/src/main/res/raw'))).toEqual(RINGTONE_FILE_NAMES);
  });

  test('holds the icon that the alarm notification looks up by name', () => {
    expect(existsSync(resolvePath('app/src/main/res/drawable-xxhdpi/notification_icon.png'))).toBe(true);
  });

  test('holds the color that the alarm notification looks up by name', () => {
    expect(readText('app/src/main/res/values/colors.xml')).toContain('name="notification_icon_color"');
  });
});

describe('autolinking', () => {
  const { modules, configuration } = resolveAutolinking('android');
  const projects = modules.flatMap((linkedModule) => linkedModule.projects ?? []);

  test.each(['app.pandawn.framereader.FrameReaderModule', 'app.pandawn.systemalarm.SystemAlarmModule'])(
    'registers %s',
    (className) => {
      const classNames = projects.flatMap((project) => project.modules).map(({ classifier }) => classifier);

      expect(classNames).toContain(className);
    },
  );

  test('registers the lock-screen listener', () => {
    expect(projects.flatMap((project) => project.packages)).toContain(
      'app.pandawn.systemalarm.SystemAlarmPackage',
    );
  });

  test('builds expo-camera from source, because its prebuilt artifact depends on ML Kit', () => {
    expect(configuration.buildFromSource).toContain('expo-camera');
  });
});

describe('the system-alarm manifest', () => {
  let manifest;

  beforeAll(async () => {
    const file = path.join(REPOSITORY_ROOT, 'modules/system-alarm/android/src/main/AndroidManifest.xml');
    ({ manifest } = await XML.parseXMLAsync(readFileSync(file, 'utf8')));
  });

  test.each([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'WAKE_LOCK',
  ])('requests %s', (name) => {
    expect(getNames(manifest['uses-permission'])).toContain(`android.permission.${name}`);
  });

  test.each(['receiver', 'service'])('lets the %s run before the first unlock', (tag) => {
    expect(manifest.application[0][tag][0].$['android:directBootAware']).toBe('true');
  });

  test.each(['receiver', 'service'])('hides the %s from other apps', (tag) => {
    expect(manifest.application[0][tag][0].$['android:exported']).toBe('false');
  });

  test.each([
    'BOOT_COMPLETED',
    'LOCKED_BOOT_COMPLETED',
    'MY_PACKAGE_REPLACED',
    'TIME_SET',
    'TIMEZONE_CHANGED',
  ])('receives %s', (action) => {
    const [intentFilter] = manifest.application[0].receiver[0]['intent-filter'];

    expect(getNames(intentFilter.action)).toContain(`android.intent.action.${action}`);
  });
});
