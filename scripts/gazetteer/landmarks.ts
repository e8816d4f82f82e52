import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { LatitudeSchema, LongitudeSchema } from '@/core/geo';

const FOLDER = join(__dirname, 'sources', 'landmarks');

const Decimal = v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number));
const Name = v.pipe(v.string(), v.trim(), v.nonEmpty());

const LandmarkSchema = v.object({
  name: Name,
  aliases: v.array(Name),
  /** ISO 3166-1 alpha-2. */
  country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/, 'A line such as "@FR" must come first')),
  lat: v.pipe(Decimal, LatitudeSchema),
  lng: v.pipe(Decimal, LongitudeSchema),
  /** 1 is known the world over, 3 to those who plan a trip there. */
  fame: v.pipe(Decimal, v.picklist([1, 2, 3])),
  radiusKm: v.optional(v.pipe(Decimal, v.gtValue(0))),
});

export type Landmark = v.InferOutput<typeof LandmarkSchema>;

/** Reads rows of `name|aliases;lat;lng;fame[;radius in km]`, each under an `@CC` country line. */
export function parseLandmarks(text: string, fileName: string): Landmark[] {
  const landmarks: Landmark[] = [];
  let country = '';
  for (const [index, untrimmed] of text.split('\n').entries()) {
    const line = untrimmed.trim();
    if (line === '' || line.startsWith('#')) continue;
    if (line.startsWith('@')) {
      country = line.slice(1).trim().toUpperCase();
      continue;
    }
    const [names = '', lat, lng, fame, radiusKm] = line.split(';');
    const [name, ...aliases] = names.split('|');
    const row = v.safeParse(LandmarkSchema, { name, aliases, country, lat, lng, fame, radiusKm });
    if (!row.success) throw new Error(`${fileName}:${index + 1}: ${v.summarize(row.issues)}`);
    landmarks.push(row.output);
  }
  return landmarks;
}

export function readLandmarks(): Landmark[] {
  return readdirSync(FOLDER)
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .flatMap((file) => parseLandmarks(readFileSync(join(FOLDER, file), 'utf8'), file));
}
