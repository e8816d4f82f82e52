import { createDatabase, type Database } from '@/data/database';

import { dumpDatabase } from '../../dev/node/dump';
import { openNodeSqlFile } from '../../dev/node/sqlite';
import { runStep, STEPS } from './steps';

/** What the database holds before the first step and after each, when nothing interrupts. */
export async function expectedStates(): Promise<string[]> {
  const db = createDatabase(openNodeSqlFile());
  const states = [await dumpDatabase(db)];
  for (const step of STEPS.keys()) {
    await runStep(db, step);
    states.push(await dumpDatabase(db));
  }
  if (new Set(states).size < states.length) throw new Error('A step changes nothing');
  return states;
}

interface Kill {
  step: number;
  wasConfirmed: boolean;
}

async function faultIn(db: Database, kill: Kill, states: string[]): Promise<string | null> {
  const [check] = await db.query<{ integrity_check: string }>('PRAGMA integrity_check');
  if (check?.integrity_check !== 'ok') return `damaged: ${check?.integrity_check}`;

  const [before, after] = states.slice(kill.step);
  const found = await dumpDatabase(db);
  if (found === after) return null;
  if (found !== before) return 'holds half of a write, or lost an earlier one';
  if (kill.wasConfirmed) return 'lost a confirmed write';

  await runStep(db, kill.step);
  return (await dumpDatabase(db)) === after
    ? null
    : 'gave another result when the write was retried';
}

/** Opens the file that a killed writer left. Null if all is well, or else what is wrong. */
export async function inspect(path: string, kill: Kill, states: string[]): Promise<string | null> {
  const file = openNodeSqlFile(path);
  return faultIn(createDatabase(file), kill, states).catch(String).finally(file.close);
}
