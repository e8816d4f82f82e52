import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A child process with the database open. */
export interface Writer {
  /** Waits for the confirmation, and gives the milliseconds that it took. */
  run: (step: number) => Promise<number>;
  /** Starts a step and sends SIGKILL after the delay. True if the step was confirmed by then. */
  killDuring: (step: number, delayMs: number) => Promise<boolean>;
  end: () => Promise<void>;
}

/** Bundled once, since compiling at each of 200 starts would take most of the run. */
export function bundleWriter(outfile: string): void {
  const entryPoints = ['scripts/kill-test/child.ts'];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node', external: ['better-sqlite3'] });
}

export async function startWriter(bundle: string, database: string): Promise<Writer> {
  const child = spawn(process.execPath, [bundle, database], { stdio: ['pipe', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const hasAnswered = async (): Promise<boolean> => !(await lines.next()).done;
  if (!(await hasAnswered())) throw new Error('The writer did not start');

  return {
    async run(step) {
      const start = performance.now();
      child.stdin.write(`${step}\n`);
      if (!(await hasAnswered())) throw new Error(`Step ${step} failed with no kill`);
      return performance.now() - start;
    },
    async killDuring(step, delayMs) {
      child.stdin.write(`${step}\n`);
      // A timer is too coarse for a write that takes a millisecond.
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delayMs);
      child.kill('SIGKILL');
      await closed;
      return hasAnswered();
    },
    async end() {
      child.stdin.end();
      await closed;
    },
  };
}
