import type { ExpoConfig } from 'expo/config';

/** The paths of the web build that open in the installed app. */
export const LINK_PATHS = ['/place', '/video/*', '/playlist/*', '/trail'];

/** What Expo's template and our libraries ask for, and the app has no use for. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

export const readAppId = (): string =>
  process.env.APP_ID?.trim() || 'com.example.mapvideodiscovery';

function readLinkDomain(): string | undefined {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL?.trim();
  if (!webUrl) return undefined;
  if (!/^https?:\/\/[^\s/?#]+\/*$/i.test(webUrl)) {
    throw new Error(
      `EXPO_PUBLIC_WEB_URL must be an address with no path, such as https://example.com. It is "${webUrl}".`,
    );
  }
  return new URL(webUrl).hostname;
}

function iosConfig(linkDomain: string | undefined): ExpoConfig['ios'] {
  return {
    bundleIdentifier: readAppId(),
    appleTeamId: process.env.APPLE_TEAM_ID?.trim() || undefined,
    supportsTablet: true,
    associatedDomains: linkDomain ? [`applinks:${linkDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  };
}

function androidConfig(host: string | undefined): ExpoConfig['android'] {
  const data = LINK_PATHS.map((path) => ({
    scheme: 'https',
    host,
    ...(path.endsWith('*') ? { pathPrefix: path.slice(0, -1) } : { path }),
  }));
  return {
    package: readAppId(),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#12261E' },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: host
      ? [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }]
      : [],
  };
}

export default function appConfig(): ExpoConfig {
  const linkDomain = readLinkDomain();
  return {
    name: 'Map Video Discovery',
    slug: 'map-video-discovery',
    description: 'Find videos filmed anywhere on the map, and save them into Trails.',
    scheme: 'app',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: iosConfig(linkDomain),
    android: androidConfig(linkDomain),
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-dev-client', { addGeneratedScheme: false }],
      '@rnmapbox/maps',
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Your rough location centres the map. It stays on this device.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links Core Motion, and Apple is reported to refuse an upload without this.
          motionUsagePermission: 'This app does not use motion data, and never asks for it.',
        },
      ],
      ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#0F1714' },
        },
      ],
    ],
  };
}
