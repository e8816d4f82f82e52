// Builds the release web entry, unless no input has changed, and serves it as a static host would.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { TEST_SETTINGS } from './settings';

const FOLDER = '.build/web';
const STAMP = `${FOLDER}/.inputs`;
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

const run = (command: string) =>
  execSync(command, { env: { ...process.env, ...TEST_SETTINGS }, stdio: 'inherit' });

run('npm run generate');

const hash = createHash('sha256').update(JSON.stringify(TEST_SETTINGS));
for (const file of INPUTS.flatMap(filesAt)) hash.update(file).update(readFileSync(file));
const inputs = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
  run(`npx tsx scripts/build-web.ts ${FOLDER}`);
  writeFileSync(STAMP, inputs);
}

// Like `_redirects`, this answers any unknown path with the app, even one with a dot in it.
createServer(sirv(FOLDER, { single: true, ignores: false })).listen(
  Number(process.env.PORT),
  'localhost',
);
