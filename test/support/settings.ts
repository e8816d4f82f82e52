export const API_KEY = 'test-key';
export const APP_ID = 'org.example.videos';
export const WEB_URL = 'https://videos.example';

/** What the app is built with under test, whatever `.env` holds. */
export const TEST_SETTINGS = {
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_YOUTUBE_API_KEY: API_KEY,
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
  EXPO_PUBLIC_WEB_URL: WEB_URL,
  EXPO_PUBLIC_ANDROID_CERT_SHA1: Array(20).fill('a1').join(':'),
  APP_ID,
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_SHA256: Array(32).fill('B2').join(':'),
};
