import { expect, test, type BrowserContext } from '@playwright/test';
import { buildSync } from 'esbuild';

async function openTab(context: BrowserContext) {
  const page = await context.newPage();
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const { outputFiles } = buildSync({
    entryPoints: ['test/support/storage-page.ts'],
    bundle: true,
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0]!.text });
  const storage = await page.evaluateHandle(() => openStorage());

  return {
    page,
    storage,
    /** Each time reads the count of rows, and then adds the next: a lost turn would repeat one. */
    addRows: (times: number) =>
      storage.evaluate(async ({ user }, count) => {
        for (let done = 0; done < count; done++) {
          await user.write(async (query) => {
            await query('CREATE TABLE IF NOT EXISTS row (n, text)');
            const { length } = await query('SELECT n FROM row');
            await query('INSERT INTO row VALUES (?, ?)', [length, 'saved'.padEnd(20_000)]);
          });
        }
      }, times),
    rows: () => storage.evaluate(({ user }) => user.query('SELECT n, trim(text) AS text FROM row')),
    /** Starts a write so large for its page cache that it reaches the file, and never finishes. */
    stallInWrite: () =>
      storage.evaluate(
        ({ user }) =>
          new Promise((stalled) => {
            void user
              .write(async (query) => {
                await query('PRAGMA cache_size = 1');
                await query('UPDATE row SET text = ?', ['torn'.padEnd(20_000)]);
                stalled(null);
                await new Promise((resolve) => document.addEventListener('resume', resolve));
              })
              .catch(() => (document.title = 'The write failed'));
          }),
      ),
    hasTurn: () => page.evaluate(async () => (await navigator.locks.query()).held?.length === 1),
    // A browser under automation keeps every tab visible and running, so its events are fired here.
    fire: (name: string) => page.evaluate((type) => document.dispatchEvent(new Event(type)), name),
    setHidden: (hidden: boolean) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'hidden', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, hidden),
  };
}

const saved = (length: number) => Array.from({ length }, (_, n) => ({ n, text: 'saved' }));

test('three tabs that save at once lose nothing', async ({ context }) => {
  const tabs = [await openTab(context), await openTab(context), await openTab(context)];
  await Promise.all(tabs.map((tab) => tab.addRows(15)));
  for (const tab of tabs) expect(await tab.rows()).toEqual(saved(45));
});

test('a lone tab takes its turn once', async ({ context }) => {
  const tab = await openTab(context);
  const asked = await tab.page.evaluateHandle(() => {
    const seen = { times: 0, channel: new BroadcastChannel('test-user:turns') };
    seen.channel.onmessage = () => seen.times++;
    return seen;
  });
  await tab.addRows(20);
  expect(await asked.evaluate(({ times }) => times)).toBe(1);
});

test('a write cut short by closing its tab is rolled back', async ({ context }) => {
  const [first, second] = [await openTab(context), await openTab(context)];
  await first.addRows(30);
  await first.stallInWrite();
  const rows = second.rows();
  await first.page.close();
  expect(await rows).toEqual(saved(30));
});

test('a tab frozen in a write blocks no other, hears that it failed, and saves again', async ({
  context,
}) => {
  const [first, second] = [await openTab(context), await openTab(context)];
  await first.addRows(30);
  await first.stallInWrite();
  await first.fire('freeze');
  await second.addRows(1);

  await first.fire('resume');
  await expect(first.page).toHaveTitle('The write failed');
  await first.addRows(1);
  expect(await second.rows()).toEqual(saved(32));
});

test('a hidden tab keeps no turn, and hears of writes when it is shown', async ({ context }) => {
  const [first, second] = [await openTab(context), await openTab(context)];
  await first.addRows(1);
  await first.setHidden(true);
  await expect.poll(first.hasTurn).toBe(false);
  await first.addRows(1);
  await expect.poll(first.hasTurn).toBe(false);

  await first.storage.evaluate(
    ({ user }) => void user.onChange(() => (document.title += 'changed')),
  );
  await second.addRows(3);
  await expect(first.page).toHaveTitle('');
  await first.setHidden(false);
  await expect(first.page).toHaveTitle(/changed/);
});

test('deleting the cache leaves the user’s file, which has foreign keys on', async ({
  context,
}) => {
  const tab = await openTab(context);
  await tab.addRows(1);
  const after = await tab.storage.evaluate(async ({ user, cache, deleteCache }) => {
    await cache.write((query) => query('CREATE TABLE answer (body)'));
    await deleteCache();
    return [
      await cache.query('SELECT * FROM sqlite_schema'),
      await user.query('PRAGMA foreign_keys'),
    ];
  });
  expect(after).toEqual([[], [{ foreign_keys: 1 }]]);
  expect(await tab.rows()).toEqual(saved(1));
});
