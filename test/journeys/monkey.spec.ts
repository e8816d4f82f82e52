import { createRandom } from '../../dev/youtube/random';
import { expect, test } from '../support/journey';
import { button } from '../support/library';
import { createMonkey, TRAIL_LINK } from '../support/monkey';
import { VARIED_VIDEOS } from '../support/screens';

const ACTIONS = Number(process.env.MONKEY_ACTIONS ?? 100);
const SEED = process.env.MONKEY_SEED ?? '1';

test.use({ standIn: VARIED_VIDEOS });
test.setTimeout(120_000 + ACTIONS * 3000);

test(`${ACTIONS} random actions from seed ${SEED} break nothing`, async ({
  app,
  page,
  youtube,
  pageErrors,
}) => {
  expect(ACTIONS, 'MONKEY_ACTIONS').toBeGreaterThan(0);
  await app.start(TRAIL_LINK);
  await button(page, 'Save a copy').click();
  await expect(button(page, 'Trail options')).toBeVisible();

  const act = createMonkey(app, youtube, createRandom(SEED));
  const counts: Record<string, number> = {};
  const log: string[] = [];
  try {
    while (log.length < ACTIONS) {
      const { pathname } = new URL(page.url());
      const { kind, detail } = await act();
      log.push(`${log.length + 1}. At ${pathname}: ${kind} ${detail}`);
      counts[kind] = (counts[kind] ?? 0) + 1;

      await page.evaluate(() => new Promise(requestAnimationFrame));
      expect(await page.getByText('This screen stopped working').count()).toBe(0);
      expect(pageErrors).toEqual([]);
    }
  } catch (error) {
    console.log(log.slice(-20).join('\n'));
    throw error;
  }
  console.log(JSON.stringify(counts));

  await app.relaunch('/trails');
  await expect(button(page, /^(Create|Agree and continue)$/)).toBeVisible();
});
