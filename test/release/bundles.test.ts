import { readdirSync, readFileSync } from 'node:fs';

import { buildRelease, RELEASE_FOLDER } from '../support/build-release';

const HERMES_MAGIC = 'c61fbc03c103191f';
const WEB_ONLY =
  /node_modules\/(maplibre-gl|@sqlite\.org|react-native-web|react-dom)\/|src\/platform\/web\//;

function built(platform: string, extension: string) {
  const folder = `${RELEASE_FOLDER}/_expo/static/js/${platform}`;
  return readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(`${folder}/${name}`));
}

/** Every module in the platform's bundles, as a path from the project's root. */
const modulesOf = (platform: string): string[] =>
  built(platform, '.map').flatMap((map) => JSON.parse(map.toString()).sources);

beforeAll(() => buildRelease('--platform ios --platform android --source-maps'), 900_000);

test.each(['ios', 'android', 'web'])(
  'the %s bundle holds the app, and no stand-in or test',
  (platform) => {
    const ours = modulesOf(platform).filter(
      (path) => path.startsWith('/') && !path.startsWith('/node_modules/'),
    );
    expect(ours).toContain('/src/main.tsx');
    expect(
      ours.filter((path) => !/^\/(src|assets)\//.test(path) || path.includes('.test.')),
    ).toEqual([]);
  },
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('compiles to Hermes bytecode', () => {
    expect(built(platform, '.hbc').map((bundle) => bundle.toString('hex', 0, 8))).toEqual([
      HERMES_MAGIC,
    ]);
  });

  test('holds the phone’s adapters, and no web library', () => {
    const modules = modulesOf(platform);
    expect(modules).toContain('/src/platform/phone/databases.ts');
    expect(modules.filter((path) => WEB_ONLY.test(path))).toEqual([]);
  });
});
