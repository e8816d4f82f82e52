import fc from 'fast-check';

import { Refusal } from '@/core/refusal';
import { toItemDraft } from '@/core/trail';
import type { ItemDraft } from '@/core/trail-draft';

import {
  keyOf,
  LibraryModel,
  type ModelItem,
  type ModelTrail,
} from '../../../test/support/library-model';
import { openStores } from '../../../test/support/watching';
import type { Viewed } from './recent';

const NAMES = ['Lisbon', '  東京  ', 'رحلة', '👨‍👩‍👧‍👦'.repeat(60), "'; --", '', '   ', 'x'.repeat(61)];
const NOTES = ['', '  ', 'Go early', 'Tram 28 🚋\nthen walk'];

const viewed = (n: number): Viewed =>
  n % 2
    ? { kind: 'video', videoId: `v${n}` }
    : { kind: 'place', place: { name: `Place ${n}`, lat: n / 100, lng: 0 } };
const draft = (n: number): ItemDraft =>
  n % 7 ? viewed(n) : { kind: 'playlist', playlistId: `v${n + 1}` };
const modelItem = (n: number): ModelItem => ({ key: keyOf(draft(n)), note: null });

/** A batch is sent without waiting between its steps. Each step is four dice. */
const batches = (seed: number) =>
  fc.sample(
    fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()), { minLength: 1, maxLength: 9 }),
    {
      seed,
      numRuns: 420,
      unbiased: true,
    },
  );

async function allowed(change: Promise<unknown>) {
  try {
    await change;
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

test.each([1, 2])(
  'SQLite and a simple model agree over 2,000 random operations (seed %d)',
  async (seed) => {
    const { trails, trailItems, recent, db } = await openStores([]);
    const model = new LibraryModel();
    const ids = new Map<ModelTrail | ModelItem, string>();
    const reached = { operations: 0, refusals: 0, fullTrail: false, fullRecent: false };

    async function expectAgreement() {
      const listed = await trails.list();
      const stored = await Promise.all(listed.map(async ({ id }) => (await trails.get(id))!));
      const asModel = stored.map(({ name, items }) => ({
        name,
        items: items.map((item) => ({ key: keyOf(toItemDraft(item)), note: item.note })),
      }));
      expect(JSON.stringify(asModel)).toBe(JSON.stringify(model.trails));
      expect(listed.map(({ itemCount }) => itemCount)).toEqual(
        model.trails.map(({ items }) => items.length),
      );
      expect(
        stored.every(({ items }) => items.every(({ position }, index) => position === index)),
      ).toBe(true);
      expect((await recent.list()).map((entry) => keyOf(toItemDraft(entry)))).toEqual(model.recent);

      model.trails.forEach((trail, index) => {
        ids.set(trail, stored[index].id);
        trail.items.forEach((item, at) => ids.set(item, stored[index].items[at].id));
      });
    }

    // One Trail starts near the limit and is never deleted, so that the limit is met often.
    const many = Array.from({ length: 497 }, (_, index) => 1000 + index);
    await trails.create({ name: 'Long', items: many.map(draft) });
    model.create('Long', many.map(modelItem));
    const [long] = model.trails;
    await expectAgreement();

    for (const batch of batches(seed)) {
      // Steps choose among what there was before the batch, as taps on a stale screen do.
      const seen = model.trails.map((trail) => ({ trail, items: [...trail.items] }));
      const steps = batch.map(([die, a, b, c]) => {
        const { trail, items } = a % 4 ? seen[(a >> 2) % seen.length] : seen.at(-1)!;
        const item = items[b % items.length] ?? modelItem(0);
        const other = seen[c % seen.length].trail;
        const [trailId, itemId] = [ids.get(trail)!, ids.get(item) ?? 'none'];
        const [name, note, n] = [NAMES[c % NAMES.length], NOTES[c % NOTES.length], c % 20];
        const position = c % (items.length + 2);

        const add = () => [trailItems.add(trailId, draft(n)), model.add(trail, modelItem(n))];
        const view = () => [recent.add(viewed(c % 400)), model.view(keyOf(viewed(c % 400)))];
        const moves = [
          ...[add, add, add, view, view, view, view],
          () => [trails.create({ name, items: [draft(n)] }), model.create(name, [modelItem(n)])],
          () => [trails.rename(trailId, name), model.rename(trail, name)],
          () => (trail === long ? add() : [trails.remove(trailId), model.delete(trail)]),
          () => [trailItems.remove(itemId), model.remove(item)],
          () => [trailItems.move(itemId, position), model.move(item, position)],
          () => [trailItems.moveToTrail(itemId, ids.get(other)!), model.moveToTrail(item, other)],
          () => [trailItems.setNote(itemId, note), model.setNote(item, note)],
        ];
        return moves[die % moves.length]() as [Promise<unknown>, boolean];
      });

      const outcomes = await Promise.all(steps.map(([change]) => allowed(change)));
      expect(outcomes).toEqual(steps.map(([, expected]) => expected));
      await expectAgreement();

      const [die, a, b] = batch[0];
      if (die % 5 === 0) {
        // Remove and Undo, which must leave no trace.
        await trailItems.restore(
          await trailItems.remove(ids.get(long.items[a % long.items.length])!),
        );
      } else if (die % 7 === 0 && model.recent.length > 0) {
        await recent.remove((await recent.list())[b % model.recent.length].id);
        model.forget([model.recent[b % model.recent.length]]);
      } else if (die % 97 === 0 && reached.fullRecent) {
        await recent.clear();
        model.forget(model.recent);
      }

      reached.operations += batch.length;
      reached.refusals += outcomes.filter((outcome) => !outcome).length;
      reached.fullTrail ||= long.items.length === 500;
      reached.fullRecent ||= model.recent.length === 200;
    }

    await expectAgreement();
    expect(await db.query('SELECT * FROM pragma_foreign_key_check')).toEqual([]);
    expect(reached).toMatchObject({ fullTrail: true, fullRecent: true });
    expect(reached.operations).toBeGreaterThan(2000);
    expect(reached.refusals).toBeGreaterThan(100);
  },
  120_000,
);
