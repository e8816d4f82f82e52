import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { distanceKm, type LatLng, LatLngSchema } from '@/core/geo';
import { fold } from '@/core/places/fold';

import { type Landmark, readLandmarks } from './gazetteer/landmarks';

const TOLERANCE_KM = 2;

/** The points of every namesake, by country and folded name. */
type Reference = Map<string, LatLng[]>;

interface Comparison {
  landmark: Landmark;
  errorKm: number;
}

function keyOf(country: string, name: string): string {
  return `${country.trim().toUpperCase()} ${fold(name)}`;
}

function readReference(path: string): Reference {
  const reference: Reference = new Map();
  for (const [index, line] of readFileSync(path, 'utf8').split('\n').entries()) {
    if (index === 0 || line.trim() === '') continue;
    const [name = '', country = '', lat = '', lng = ''] = line.split('\t');
    const point = { lat: parseFloat(lat), lng: parseFloat(lng) };
    if (!v.is(LatLngSchema, point)) {
      throw new Error(`${path}:${index + 1}: expected name, country, lat and lng between tabs`);
    }
    const key = keyOf(country, name);
    reference.set(key, [...(reference.get(key) ?? []), point]);
  }
  return reference;
}

/** Measures each landmark to its nearest namesake, and leaves out those that have none. */
function compare(landmarks: Landmark[], reference: Reference): Comparison[] {
  return landmarks.flatMap((landmark) => {
    const distances = [landmark.name, ...landmark.aliases]
      .flatMap((name) => reference.get(keyOf(landmark.country, name)) ?? [])
      .map((point) => distanceKm(landmark, point));
    return distances.length > 0 ? [{ landmark, errorKm: Math.min(...distances) }] : [];
  });
}

function disagrees({ landmark, errorKm }: Comparison): boolean {
  return errorKm > Math.max(TOLERANCE_KM, landmark.radiusKm ?? 0);
}

function summarize(comparisons: Comparison[]): string {
  const errors = comparisons.map(({ errorKm }) => errorKm).sort((a, b) => a - b);
  if (errors.length === 0) return 'none checked';
  const errorAt = (share: number): string =>
    `${errors[Math.ceil(share * errors.length) - 1]?.toFixed(2)} km`;
  const agreeing = errors.length - comparisons.filter(disagrees).length;
  return [
    `${errors.length} checked`,
    `${agreeing} agree (${((100 * agreeing) / errors.length).toFixed(1)}%)`,
    `median error ${errorAt(0.5)}`,
    `p95 ${errorAt(0.95)}`,
  ].join(', ');
}

function report(referencePath: string): void {
  const landmarks = readLandmarks();
  const comparisons = compare(landmarks, readReference(referencePath));
  const points = comparisons.filter(({ landmark }) => landmark.radiusKm === undefined);
  const areas = comparisons.filter(({ landmark }) => landmark.radiusKm !== undefined);

  // Distances only: a row corrected with the reference's coordinates would agree by construction.
  for (const { landmark, errorKm } of comparisons.filter(disagrees)) {
    console.log(`${landmark.name} (${landmark.country}): ${errorKm.toFixed(1)} km`);
  }
  console.log(`\nWithout a radius: ${summarize(points)}`);
  console.log(`With a radius: ${summarize(areas)}`);
  console.log(`All ${landmarks.length} rows: ${summarize(comparisons)}`);
}

const referencePath = process.argv[2];
if (referencePath === undefined) {
  console.error('Usage: npm run check:landmarks -- <reference.tsv>');
  process.exitCode = 1;
} else {
  report(referencePath);
}
