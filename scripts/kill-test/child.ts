// The process that gets killed. It runs each step that it is sent, and then confirms it.
import { writeSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { createDatabase } from '@/data/database';

import { openNodeSqlFile } from '../../dev/node/sqlite';
import { runStep } from './steps';

async function serve(path: string | undefined): Promise<void> {
  const db = createDatabase(openNodeSqlFile(path));
  writeSync(process.stdout.fd, 'ready\n');
  for await (const step of createInterface(process.stdin)) {
    await runStep(db, Number(step));
    writeSync(process.stdout.fd, 'confirmed\n');
  }
}

void serve(process.argv[2]);
