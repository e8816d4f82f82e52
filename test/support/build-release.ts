import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { TEST_SETTINGS } from './settings';

/** The release tests inspect this build, and the journeys then run in it. */
export const RELEASE_FOLDER = '.build/web';

const STAMP = `${RELEASE_FOLDER}/.inputs`;
const INPUTS = [
  'src',
  'assets',
  'public',
  'scripts/build-web.ts',
  'scripts/link-association.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
];

function filesAt(path: string): string[] {
  if (path.includes('.test.')) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => filesAt(`${path}/${name}`));
}

function fingerprintInputs() {
  const hash = createHash('sha256').update(JSON.stringify(TEST_SETTINGS));
  for (const file of INPUTS.flatMap(filesAt)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs a command as for a release, and gives what it printed. */
export function runForRelease(command: string, settings: Record<string, string> = {}) {
  return execSync(command, {
    env: {
      ...process.env,
      JEST_WORKER_ID: undefined,
      NODE_ENV: 'production',
      ...TEST_SETTINGS,
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Builds the release entry for the web, and for whatever `expo export`'s options add. */
export function buildRelease(options = '') {
  const inputs = fingerprintInputs();
  runForRelease(`npx tsx scripts/build-web.ts ${RELEASE_FOLDER} ${options}`);
  writeFileSync(STAMP, inputs);
}

export const isReleaseCurrent = () =>
  existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprintInputs();
