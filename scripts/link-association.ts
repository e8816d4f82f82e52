import { LINK_PATHS } from '../app.config';

/** The file by which iOS trusts the app with this site's links. */
export function appleAssociation(appId: string, teamId: string): object {
  const team = teamId.trim().toUpperCase();
  if (!/^[A-Z0-9]{10}$/.test(team)) {
    throw new Error(`APPLE_TEAM_ID must be ten letters and digits. It is "${teamId}".`);
  }
  const components = LINK_PATHS.map((path) => ({ '/': path }));
  return { applinks: { details: [{ appIDs: [`${team}.${appId}`], components }] } };
}

function toFingerprint(text: string): string {
  const hex = text.replace(/SHA-?256|[\s:]/gi, '').toUpperCase();
  if (!/^[0-9A-F]{64}$/.test(hex)) {
    throw new Error(`ANDROID_CERT_SHA256 holds "${text}", which is no SHA-256 fingerprint.`);
  }
  return hex.replace(/..(?!$)/g, '$&:');
}

/** The file by which Android trusts the app with this site's links. */
export function androidAssociation(appId: string, fingerprints: string): object {
  const target = {
    namespace: 'android_app',
    package_name: appId,
    sha256_cert_fingerprints: fingerprints
      .split(/[,;\n]/)
      .filter((text) => text.trim())
      .map(toFingerprint),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
