import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { messageFor } from '@/core/refusal';

import { createNodeDatabases } from '../../dev/node/sqlite';
import { openDevice } from './device';

const PAGE_BYTES = 4096;
const note = 'n'.repeat(10_000);
const trail = (name, count = 20) => ({
  name,
  items: Array.from({ length: count }, (_, n) => ({ kind: 'video', videoId: `v${n}`, note })),
});

describe('on a full disk', () => {
  test.each([
    ['a save', (device, id) => device.trailItems.add(id, { kind: 'video', videoId: 'new', note })],
    ['an import', (device) => device.trails.createAll([trail('Large'), trail('Fits', 0)])],
    ['a restore', (device, _, backup) => device.restore(backup)],
  ])('%s fails, changes nothing, and works once there is room', async (_, write) => {
    const other = await openDevice();
    await other.trails.createAll([trail('Large'), trail('Fits', 0)]);
    const backup = await other.backUp();
    const device = await openDevice();
    const { id } = await device.trails.create(trail('Kept'));
    const before = await device.dump();
    const onChange = jest.fn();
    device.db.onChange(onChange);

    // SQLite raises a limit that is too low to the file's present size.
    await device.db.query('PRAGMA max_page_count = 1');
    await expect(write(device, id, backup)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(await device.dump()).toBe(before);
    expect(await device.drafts()).toEqual([trail('Kept')]);
    expect(onChange).not.toHaveBeenCalled();

    await device.db.query('PRAGMA max_page_count = 100000');
    await write(device, id, backup);
    expect(await device.dump()).not.toBe(before);
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});

describe('a user database that cannot be used', () => {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'faults-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  const DAMAGED = /is damaged\. It has been left exactly as it is/;
  test.each([
    ['another kind of file', () => Buffer.from('not a database '.repeat(100)), DAMAGED],
    ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2), DAMAGED],
    [
      'garbled in its schema',
      (bytes) => bytes.fill('#', bytes.indexOf('CREATE'), PAGE_BYTES),
      DAMAGED,
    ],
    ['blank in one page', (bytes) => bytes.fill(0, 2 * PAGE_BYTES, 3 * PAGE_BYTES), DAMAGED],
    ['blank among its notes', (bytes) => bytes.fill(0, 30 * PAGE_BYTES, 34 * PAGE_BYTES), DAMAGED],
    // The header holds `user_version` in bytes 60 to 63.
    ['from a newer version', (bytes) => bytes.fill(99, 63, 64), /newer version of this app/],
  ])('is named and left untouched when it is %s', async (_, spoil, message) => {
    const path = join(folder, 'user.db');
    const first = createNodeDatabases(folder);
    await (await openDevice(first)).trails.create(trail('Kept'));
    (await first.openUser()).close();
    const spoilt = spoil(readFileSync(path));
    writeFileSync(path, spoilt);

    const second = createNodeDatabases(folder);
    const error = await openDevice(second).catch((thrown) => thrown);
    (await second.openUser()).close();
    expect(messageFor(error, 'no message for the user')).toMatch(message);
    expect(readFileSync(path).equals(spoilt)).toBe(true);
    expect(readdirSync(folder)).toEqual(['user.db']);
  });
});
