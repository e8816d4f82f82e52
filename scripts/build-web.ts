// Writes the release web build, ready for a static host.
// Usage: npm run build:web [-- folder [options of `expo export`]]
import { loadProjectEnv } from '@expo/env';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readAppId } from '../app.config';
import { androidAssociation, appleAssociation } from './link-association';

const ASSOCIATIONS = [
  { file: 'apple-app-site-association', setting: 'APPLE_TEAM_ID', create: appleAssociation },
  { file: 'assetlinks.json', setting: 'ANDROID_CERT_SHA256', create: androidAssociation },
];

const [folder = 'dist', ...options] = process.argv.slice(2);
loadProjectEnv(process.cwd(), { mode: 'production' });
const { env } = process;

// Before the export, so that a mistyped setting fails at once.
const associations = ASSOCIATIONS.flatMap(({ file, setting, create }) => {
  const value = env[setting]?.trim();
  if (value) return { file, content: create(readAppId(), value) };
  console.warn(`${setting} is not set, so .well-known/${file} is left out.`);
  return [];
});

const command = ['export', '--platform', 'web', '--output-dir', folder, ...options];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], { stdio: 'inherit' });

// A host that doesn't read _redirects answers a deep path with this page.
copyFileSync(join(folder, 'index.html'), join(folder, '404.html'));

for (const { file, content } of associations) {
  mkdirSync(join(folder, '.well-known'), { recursive: true });
  writeFileSync(join(folder, '.well-known', file), JSON.stringify(content, null, 2));
}
