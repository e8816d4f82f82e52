import { androidAssociation, appleAssociation } from './link-association';

const fingerprint = (byte: string) => Array(32).fill(byte).join(':');

test('Apple’s file names the team’s app and the four kinds of link', () => {
  expect(appleAssociation('org.example.app', ' team123456 ')).toEqual({
    applinks: {
      details: [
        {
          appIDs: ['TEAM123456.org.example.app'],
          components: ['/place', '/video/*', '/playlist/*', '/trail'].map((path) => ({
            '/': path,
          })),
        },
      ],
    },
  });
});

test('fingerprints are read however they were pasted', () => {
  const pasted = `SHA256: ${fingerprint('ab')} , ${'cd'.repeat(32)},`;
  expect(androidAssociation('org.example.app', pasted)).toMatchObject([
    {
      target: {
        package_name: 'org.example.app',
        sha256_cert_fingerprints: [fingerprint('AB'), fingerprint('CD')],
      },
    },
  ]);
});

test('a mistyped setting is refused by name', () => {
  expect(() => appleAssociation('org.example.app', 'My Team')).toThrow('APPLE_TEAM_ID');
  expect(() => androidAssociation('org.example.app', 'AB:CD')).toThrow('ANDROID_CERT_SHA256');
});
