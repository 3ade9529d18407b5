import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { OFFLINE_APP_DIRECTORY, PRODUCTION_APP_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo';

const MAX_HOME_SCREEN_NAME_LENGTH = 12;

const config = JSON.parse(
  await runExpo(PRODUCTION_APP_DIRECTORY, ['config', '--type', 'introspect', '--json']),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function readText(...segments) {
  return readFileSync(path.join(...segments), 'utf8');
}

function readImageMetadata(imagePath) {
  return sharp(path.join(PRODUCTION_APP_DIRECTORY, imagePath)).metadata();
}

function getPluginOptions(pluginName) {
  return config.plugins.find(([name]) => name === pluginName)[1];
}

function getAndroidColour({ resources }, name) {
  return resources.color.find((colour) => colour.$.name === name)._;
}

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function readLibraryPermissions() {
  const { dependencies } = JSON.parse(readText(PRODUCTION_APP_DIRECTORY, 'package.json'));
  return [...Object.keys(dependencies), ...config._internal.autolinkedModules]
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readText(manifestPath).matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

describe('identity', () => {
  test('both stores have the same id', () => {
    expect(config.ios.bundleIdentifier).toMatch(/^[a-z]+(\.[a-z]+){2}$/);
    expect(config.android.package).toBe(config.ios.bundleIdentifier);
  });

  test('the name fits under a home screen icon', () => {
    expect(ios.infoPlist.CFBundleDisplayName.length).toBeLessThanOrEqual(
      MAX_HOME_SCREEN_NAME_LENGTH,
    );
  });

  test('each store build gets a new build number', () => {
    expect(JSON.parse(readText(PRODUCTION_APP_DIRECTORY, 'eas.json'))).toMatchObject({
      cli: { appVersionSource: 'remote' },
      build: { production: { autoIncrement: true } },
    });
  });
});

describe('images', () => {
  const splash = getPluginOptions('expo-splash-screen');

  test('the store icon is 1,024 pixels square, with no alpha channel', async () => {
    expect(await readImageMetadata(config.ios.icon.light)).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each([
    config.ios.icon.dark,
    config.android.adaptiveIcon.foregroundImage,
    config.android.adaptiveIcon.monochromeImage,
    getPluginOptions('expo-notifications').icon,
    splash.image,
    splash.dark.image,
  ])('%s has an alpha channel, for the system to fill', async (imagePath) => {
    expect((await readImageMetadata(imagePath)).hasAlpha).toBe(true);
  });

  test("the splash screen has the app's background in light and dark", () => {
    const theme = readText(PRODUCTION_APP_DIRECTORY, 'src/ui/theme.ts');
    const expectedColours = [...theme.matchAll(/ background: '(.+)'/g)].map((match) => match[1]);
    expect([
      getAndroidColour(android.colors, 'splashscreen_background'),
      getAndroidColour(android.colorsNight, 'splashscreen_background'),
    ]).toEqual(expectedColours);
  });
});

describe('iOS', () => {
  test('asks for three permissions, and says where the data goes', () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/label.*our server/),
      NSMicrophoneUsageDescription: expect.stringContaining('tasting note'),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/on this phone, unless/),
    });
  });

  test('has no entitlement and no background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('refuses plain HTTP to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  test("has only the permissions that it uses, counting the libraries' own", () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('stays out of system backups and transfers, as the Privacy screen says', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

// Expo refuses a public directory outside the project, so the offline entry holds a copy.
test('both entries have the same browser page', () => {
  expect(readText(OFFLINE_APP_DIRECTORY, 'public/index.html')).toBe(
    readText(PRODUCTION_APP_DIRECTORY, 'public/index.html'),
  );
});
