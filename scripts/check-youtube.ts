// Asks the real YouTube what nobody can know without a key. It spends five of the day's searches.
import { existsSync } from 'node:fs';

import { checkYouTube } from './youtube-check/check';

const USAGE = `Set EXPO_PUBLIC_YOUTUBE_API_KEY in .env. For a restricted key, add the headers that it needs:
  npm run check:youtube -- "X-Ios-Bundle-Identifier: com.example.app"
  npm run check:youtube -- "X-Android-Package: com.example.app" "X-Android-Cert: <SHA-1, no colons>"
  npm run check:youtube -- "Referer: https://example.com"`;

async function main(): Promise<boolean> {
  for (const file of ['.env.local', '.env'].filter(existsSync)) process.loadEnvFile(file);
  const apiKey = process.env.EXPO_PUBLIC_YOUTUBE_API_KEY?.trim();
  const given = process.argv.slice(2).map((text) => /^([\w-]+):\s*(.+)$/.exec(text)?.slice(1));
  const headers = given.filter((header) => header !== undefined);
  if (!apiKey || headers.length < given.length) {
    console.error(USAGE);
    return false;
  }
  return checkYouTube({ fetch, apiKey, headers: Object.fromEntries(headers) }, console.log);
}

main().then((passed) => (process.exitCode = passed ? 0 : 1));
