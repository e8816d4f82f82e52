// Kills a process at random moments while it writes the user's database, and checks what is left.
// Usage: npm run check:kills -- [--kills 200] [--seed 1]
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createRandom } from '../dev/youtube/random';
import { expectedStates, inspect } from './kill-test/inspect';
import { KINDS, STEPS } from './kill-test/steps';
import { bundleWriter, startWriter } from './kill-test/writer';

/** Past a step's usual length, so that some kills come just after its confirmation. */
const OVERSHOOT = 1.1;

async function timeSteps(bundle: string, database: string): Promise<number[]> {
  const writer = await startWriter(bundle, database);
  const durations: number[] = [];
  for (const step of STEPS.keys()) durations.push(await writer.run(step));
  await writer.end();
  return durations;
}

async function killTest(kills: number, seed: string, folder: string): Promise<void> {
  const bundle = join(folder, 'writer.js');
  bundleWriter(bundle);
  const states = await expectedStates();
  const durations = await timeSteps(bundle, join(folder, 'timed.db'));
  const random = createRandom(seed);
  const tallies = KINDS.map((kind) => ({ kind, kills: 0, midWrite: 0, confirmed: 0, faults: 0 }));

  for (const [first, tally] of tallies.entries()) {
    const steps = [...STEPS.keys()].filter((step) => STEPS[step]?.kind === tally.kind);
    for (let round = first; round < kills; round += tallies.length) {
      const step = random.pick(steps);
      const delayMs = random.between(0, OVERSHOOT) * (durations[step] ?? 0);
      const database = join(folder, `${round}.db`);
      const writer = await startWriter(bundle, database);
      for (let earlier = 0; earlier < step; earlier++) await writer.run(earlier);
      const wasConfirmed = await writer.killDuring(step, delayMs);

      tally.kills++;
      if (wasConfirmed) tally.confirmed++;
      if (existsSync(`${database}-journal`)) tally.midWrite++;
      const fault = await inspect(database, { step, wasConfirmed }, states);
      if (fault) {
        tally.faults++;
        console.error(`Kill ${round}, in step ${step} (${tally.kind}): ${fault}`);
      }
      rmSync(database);
    }
  }

  const faults = tallies.reduce((sum, tally) => sum + tally.faults, 0);
  console.table(tallies);
  console.log(`${kills} kills, ${faults} faults`);
  if (faults > 0) process.exitCode = 1;
}

const { values } = parseArgs({
  options: { kills: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } },
});
if (!/^[1-9]\d*$/.test(values.kills)) throw new Error('--kills takes a whole number above 0');

// Inside the project, where the bundled writer can find SQLite.
mkdirSync('.build', { recursive: true });
const folder = mkdtempSync('.build/kill-test-');
void killTest(Number(values.kills), values.seed, folder).finally(() =>
  rmSync(folder, { recursive: true }),
);
