import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';

import { APP_ID, WEB_URL } from '../support/settings';
import { expo } from './expo';

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object };
}

const { host } = new URL(WEB_URL);

function introspect(settings?: Record<string, string>) {
  const { android, ios }: NativeConfig = JSON.parse(
    expo('config --type introspect --json', settings),
  )._internal.modResults;
  const { manifest } = android.manifest;
  const filters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
  const filtersFor = (action: string) =>
    filters.filter(
      (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
    );
  const dataFor = (action: string) =>
    filtersFor(action).flatMap(({ data = [] }) => data.map(({ $ }) => $));
  return { ...ios, manifest, filtersFor, dataFor };
}

/** What Gradle merges in from the installed packages' own manifests. */
function libraryPermissions() {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

let config: ReturnType<typeof introspect>;
beforeAll(() => {
  config = introspect();
});

describe('Android', () => {
  test('opens app:// links, and verified https links of the four kinds', () => {
    const https = { 'android:scheme': 'https', 'android:host': host };
    expect(config.dataFor('VIEW')).toEqual([
      { 'android:scheme': 'app' },
      { ...https, 'android:path': '/place' },
      { ...https, 'android:pathPrefix': '/video/' },
      { ...https, 'android:pathPrefix': '/playlist/' },
      { ...https, 'android:path': '/trail' },
    ]);
    expect(config.filtersFor('VIEW').at(-1)?.$).toMatchObject({ 'android:autoVerify': 'true' });
  });

  test('takes shared text, and nothing else that is shared', () => {
    expect(config.dataFor('SEND')).toEqual([{ 'android:mimeType': 'text/plain' }]);
    expect(config.dataFor('SEND_MULTIPLE')).toEqual([]);
  });

  test('asks for the network and a coarse location alone, libraries included', () => {
    const declared = (config.manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const asked = new Set([
      ...declared.map((entry) => entry['android:name']),
      ...libraryPermissions(),
    ]);
    for (const entry of declared)
      if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    expect([...asked].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('lets the system back the user’s data up', () => {
    expect(config.manifest.application?.[0]?.$).toMatchObject({ 'android:allowBackup': 'true' });
  });
});

describe('iOS', () => {
  test('opens app:// links, and claims the web build’s domain', () => {
    expect(config.infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['app', APP_ID] }]);
    expect(config.entitlements).toEqual({
      'com.apple.developer.associated-domains': [`applinks:${host}`],
    });
  });

  test('asks for a rough location while in use, and runs nothing in the background', () => {
    const { infoPlist } = config;
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      // The development launcher's. Its own build phase takes it out of a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

test('with no web address, no domain is claimed', () => {
  const { entitlements, dataFor } = introspect({ EXPO_PUBLIC_WEB_URL: '' });
  expect(entitlements).toEqual({});
  expect(dataFor('VIEW')).toEqual([{ 'android:scheme': 'app' }]);
});

test('a web address with a path is refused by name', () => {
  expect(() => expo('config', { EXPO_PUBLIC_WEB_URL: 'https://videos.example/app' })).toThrow(
    'EXPO_PUBLIC_WEB_URL must be an address with no path',
  );
});
