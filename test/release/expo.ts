import { execFileSync } from 'node:child_process';

import { TEST_SETTINGS } from '../support/settings';

/** Runs Expo's command line as for a release, and gives what it printed. */
export function expo(command: string, settings: Record<string, string> = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
    env: {
      ...process.env,
      JEST_WORKER_ID: undefined,
      NODE_ENV: 'production',
      ...TEST_SETTINGS,
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
