import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { collectPlaces } from './collect';
import { fingerprintInputs, GAZETTEER_PATH } from './inputs';
import { serialize } from './write';

const MAX_BYTES = 20_000_000;
const FINGERPRINT_PATH = `${GAZETTEER_PATH}.inputs`;

function isBuiltFrom(fingerprint: string): boolean {
  return (
    [GAZETTEER_PATH, FINGERPRINT_PATH].every(existsSync) &&
    readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint
  );
}

function build(fingerprint: string): void {
  const places = collectPlaces();
  const bytes = serialize(places);
  if (bytes.length >= MAX_BYTES) {
    throw new Error(`The gazetteer takes ${bytes.length} bytes, and must stay under ${MAX_BYTES}.`);
  }

  // Renaming is atomic, so a bundler or a test never reads half a file.
  const draft = `${GAZETTEER_PATH}.${process.pid}`;
  mkdirSync(dirname(draft), { recursive: true });
  writeFileSync(draft, bytes);
  renameSync(draft, GAZETTEER_PATH);
  writeFileSync(FINGERPRINT_PATH, fingerprint);
  console.log(`Built the gazetteer: ${places.length} places in ${bytes.length} bytes.`);
}

const fingerprint = fingerprintInputs();
if (!isBuiltFrom(fingerprint)) build(fingerprint);
