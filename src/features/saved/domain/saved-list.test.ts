import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { createStorage } from '@/core/storage';
import { seededRandom } from '../../../../scripts/fake-feed/made-up-stops';
import released from '../../../../test/fixtures/saved-v1.json';
import { phone, phoneStorage } from '../../../../test/support/phone';
import { savedStop, storedList } from '../../../../test/support/saved-items';
import { pass } from '../../../../test/support/stores';
import { createSavedStorage } from '../data/saved-list-storage';
import { parseLabel } from './label';
import { createSavedList } from './saved-list';

let lifetime;
function start(stored?) {
  if (stored !== undefined) phone.storage.set('saved', stored);
  lifetime?.abort();
  lifetime = new AbortController();
  const storage = createSavedStorage(createStorage(phoneStorage), randomUUID);
  return createSavedList(storage, randomUUID, lifetime.signal);
}
const stop = (refId) => ({ kind: 'bus_stop', refId });
const refIds = (list) => list.store.getState().items.map((item) => item.refId);

beforeEach(() => jest.useFakeTimers());

test('the released format opens whole, and is written back the same', async () => {
  const list = start(JSON.stringify(released));
  await list.load();
  list.move(released.items[0].id, 0);
  await pass(0);
  expect(JSON.parse(phone.storage.get('saved'))).toEqual(released);
});

test('a save before the list is read waits for it, and happens once', async () => {
  const list = start(storedList([savedStop('1')]));
  await Promise.all([list.save(stop('2'), null), list.save(stop('2'), null)]);
  expect(refIds(list)).toEqual(['1', '2']);
});

test('a damaged item costs that item, and a damaged field that field', async () => {
  const list = start(
    storedList([
      savedStop('1', { label: 7, id: null }),
      { kind: 'ferry' },
      savedStop('2'),
    ]),
  );
  await list.load();
  expect(refIds(list)).toEqual(['1', '2']);
  expect(list.store.getState().damagedCount).toBe(1);
});

test.each([
  ['{"version":1,"items":[{"ki', 'unreadable'],
  ['null', 'unreadable'],
  ['{"version":2,"groups":[]}', 'newer'],
])('%s is kept, never written over', async (stored, reason) => {
  expect(await start(stored).save(stop('1'), null)).toBe(reason);
  await pass(60_000);
  expect(phone.storage.get('saved')).toBe(stored);
});

test('no stored junk throws or costs a sound item', () =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (junk) => {
      const list = start(
        storedList([junk, savedStop('1', { services: junk, label: junk })]),
      );
      await list.load();
      expect(refIds(list)).toEqual(['1']);
    }),
    { seed: 3, numRuns: 500 },
  ));

test.each(['a', '家', '👨‍👩‍👧‍👦', 'வீ', '🇸🇬'])(
  'a label holds 30 of %s and no more',
  (character) => {
    expect(parseLabel(` ${character.repeat(30)}\n`).label).toBe(
      character.repeat(30),
    );
    expect(parseLabel(character.repeat(31)).isTooLong).toBe(true);
  },
);

test.each([1, 2, 3, 4])(
  '3,000 random steps lose nothing that was stored (seed %d)',
  async (seed) => {
    const random = seededRandom(seed * 7919);
    const below = (limit) => Math.floor(random() * limit);
    let list = start();
    await list.load();
    let [model, stored, removed] = [[], [], []];
    let isDiskFull = false;
    let fullCount = 0;
    phone.failsToWrite = () => isDiskFull;

    const onItem = (change) => () => {
      const index = below(model.length);
      if (model[index]) change(list.store.getState().items[index].id, index);
    };
    async function save() {
      const refId = String(below(70));
      const outcome = await list.save(stop(refId), null);
      if (model.some((item) => item.refId === refId)) return;
      if (model.length < 50)
        return void model.push({ refId, label: null, services: [] });
      expect(outcome).toBe('full');
      fullCount++;
    }
    const steps = [
      save,
      save,
      save,
      save,
      onItem((id, index) => {
        const to = below(model.length);
        list.move(id, to);
        model.splice(to, 0, ...model.splice(index, 1));
      }),
      onItem((id, index) => {
        const label = ['', 'Home', '<b>家</b>'][below(3)];
        list.rename(id, ` ${label} `);
        model[index] = { ...model[index], label: label || null };
      }),
      onItem((id, index) => {
        const [serviceNo, { services }] = [String(below(3)), model[index]];
        list.toggleService(id, serviceNo);
        const others = services.filter((picked) => picked !== serviceNo);
        const isAdded = others.length === services.length;
        model[index] = {
          ...model[index],
          services: isAdded ? [...others, serviceNo] : others,
        };
      }),
      onItem((id, index) => {
        list.remove(id, '');
        removed.push([index, ...model.splice(index, 1)]);
      }),
      function undo() {
        list.undo();
        if (removed.length === 0) return;
        const [index, item] = removed.at(-1);
        const again = model.find(({ refId }) => refId === item.refId);
        if (!again && model.length === 50) return;
        removed.pop();
        model = model.filter((other) => other !== again);
        const services = again?.services.length
          ? again.services
          : item.services;
        model.splice(index, 0, {
          ...item,
          label: again?.label ?? item.label,
          services,
        });
      },
      async function fillOrFreeDisk() {
        isDiskFull = random() < 0.3;
        await pass(30_000);
      },
      async function restart() {
        list = start();
        phone.failsToRead = () => random() < 0.3;
        while (list.store.getState().status !== 'ready') await list.load();
        [model, removed] = [[...stored], []];
      },
    ];

    for (let step = 0; step < 3000; step++) {
      await steps[below(steps.length)]();
      for (let tick = 0; tick < 20; tick++) await null;
      if (!isDiskFull) stored = [...model];
      const { items } = list.store.getState();
      const held = items.map(({ refId, label, services }) => ({
        refId,
        label,
        services,
      }));
      expect(JSON.stringify(held)).toBe(JSON.stringify(model));
    }
    expect(fullCount).toBeGreaterThan(0);
  },
);
