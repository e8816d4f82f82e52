import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

function identityHeaders(androidCertSha1: string | null): Record<string, string> {
  if (!applicationId) return {};
  if (Platform.OS === 'ios') return { 'X-Ios-Bundle-Identifier': applicationId };
  const cert = androidCertSha1?.replace(/^SHA-?1|[\s:]/gi, '').toUpperCase();
  return { 'X-Android-Package': applicationId, ...(cert && { 'X-Android-Cert': cert }) };
}

/** What a key restricted to this app needs, and what keeps answers out of the HTTP cache. */
export function youtubeHeaders(androidCertSha1: string | null): Record<string, string> {
  // The phone's fetch ignores `cache: 'no-store'`, but Android's cache obeys this header.
  return { ...identityHeaders(androidCertSha1), 'Cache-Control': 'no-cache, no-store' };
}
