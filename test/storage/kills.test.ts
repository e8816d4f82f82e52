import { spawnSync } from 'node:child_process';

test('a process killed in each kind of write leaves every confirmed write, and no half of one', () => {
  const script = ['--import', 'tsx', 'scripts/kill-test.ts', '--kills', '15'];
  const { status, stdout, stderr } = spawnSync(process.execPath, script, { encoding: 'utf8' });
  expect(stdout + stderr).toContain('15 kills, 0 faults');
  expect(status).toBe(0);
}, 120_000);
