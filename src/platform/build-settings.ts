interface BuildSettings {
  youtubeApiKey: string | null;
  mapboxToken: string | null;
  /** An origin, with no slash at its end. */
  webUrl: string | null;
  androidCertSha1: string | null;
}

const orNull = (value: string | undefined): string | null => value?.trim() || null;

/** What `.env` held at build time. Expo only fills in variables that are written out in full. */
export function readBuildSettings(): BuildSettings {
  const webUrl = orNull(process.env.EXPO_PUBLIC_WEB_URL);
  return {
    youtubeApiKey: orNull(process.env.EXPO_PUBLIC_YOUTUBE_API_KEY),
    mapboxToken: orNull(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    webUrl: webUrl && new URL(webUrl).origin,
    androidCertSha1: orNull(process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1),
  };
}
