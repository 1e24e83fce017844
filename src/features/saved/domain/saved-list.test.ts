import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { createStorage } from '@/core/storage';
import { seededRandom } from '../../../../scripts/fake-feed/made-up-stops';
import released from '../../../../test/fixtures/saved-v1.json';
import { phone, phoneStorage } from '../../../../test/support/phone';
import {
  FIFTY_SAVED,
  savedStop,
  storedList,
} from '../../../../test/support/saved-items';
import { pass } from '../../../../test/support/stores';
import { createSavedStorage } from '../data/saved-list-storage';
import { createSavedList } from './saved-list';

let lifetime;
function start(stored?) {
  if (stored !== undefined) phone.storage.set('saved', stored);
  lifetime?.abort();
  lifetime = new AbortController();
  return open();
}
function open() {
  const storage = createSavedStorage(createStorage(phoneStorage), randomUUID);
  return createSavedList(storage, randomUUID, lifetime.signal);
}
const stop = (refId) => ({ kind: 'bus_stop', refId });
const refIds = (list) => list.store.getState().items.map((item) => item.refId);

beforeEach(() => jest.useFakeTimers());

test('the released format opens whole, and is written back the same', async () => {
  const list = start(JSON.stringify(released));
  await list.load();
  list.moveTo(released.items[0], 0);
  await pass(0);
  expect(JSON.parse(phone.storage.get('saved'))).toEqual(released);
});

test('a save before the list is read waits for it, and happens once', async () => {
  const list = start(storedList([savedStop('1')]));
  await Promise.all([list.save(stop('2')), list.save(stop('2'))]);
  expect(refIds(list)).toEqual(['1', '2']);
});

test('a damaged field costs only itself, and a blank label is no label', async () => {
  const list = start(
    storedList([
      savedStop('1', { label: 7, id: null, services: ['5', 5, '5'] }),
      savedStop('2', { label: '\u3164' }),
    ]),
  );
  await list.load();
  expect(list.store.getState()).toMatchObject({
    damagedCount: 0,
    items: [
      { refId: '1', label: null, services: ['5'], id: expect.any(String) },
      { refId: '2', label: null },
    ],
  });
});

test('two writers that never hear of each other lose no change', async () => {
  const first = start(storedList([savedStop('1'), savedStop('2')]));
  const second = open();
  await Promise.all([first.load(), second.load()]);
  await first.save(stop('3'));
  first.pick(stop('1'), '5', true);
  first.remove(stop('2'), '');
  await pass(0);
  await second.save(stop('4'));
  await second.save(stop('3'));
  second.rename(stop('1'), 'Home');
  second.rename(stop('2'), 'Gone');
  await pass(0);
  expect(JSON.parse(phone.storage.get('saved')).items).toMatchObject([
    { refId: '1', label: 'Home', services: ['5'] },
    { refId: '3' },
    { refId: '4' },
  ]);
  expect(refIds(second)).toEqual(['1', '3', '4']);
});

test('many places are added in one write, and one Undo takes only them', async () => {
  const list = start(storedList(FIFTY_SAVED.slice(2)));
  const writes = jest.fn(() => false);
  phone.failsToWrite = writes;
  const drafts = [stop('a'), FIFTY_SAVED[9], stop('a'), stop('b'), stop('c')];
  expect(await list.addAll(drafts)).toEqual({
    added: [stop('a'), stop('b')],
    alreadySaved: [FIFTY_SAVED[9]],
    leftOut: [stop('c')],
  });
  await pass(0);
  expect(writes).toHaveBeenCalledTimes(1);
  expect(refIds(list).slice(-2)).toEqual(['a', 'b']);
  list.undo();
  expect(list.store.getState().items).toMatchObject(FIFTY_SAVED.slice(2));
});

test('a write leaves the items that it did not change as they were', async () => {
  const list = start(JSON.stringify(released));
  await list.load();
  const [first, second] = list.store.getState().items;
  list.rename(first, 'Clinic');
  await pass(0);
  expect(list.store.getState().items[1]).toBe(second);
});

test.each([
  ['{"version":1,"items":[{"ki', 'unreadable'],
  ['null', 'unreadable'],
  ['{"version":2,"groups":[]}', 'newer'],
])('%s is kept, never written over', async (stored, reason) => {
  expect(await start(stored).save(stop('1'))).toBe(reason);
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
      if (model[index]) change(list.store.getState().items[index], index);
    };
    async function save() {
      const refId = String(below(70));
      const outcome = await list.save(stop(refId));
      if (model.some((item) => item.refId === refId)) return;
      expect(outcome).toBe(model.length < 50 ? 'saved' : 'full');
      if (outcome === 'full') return void fullCount++;
      const undoable = removed.findLastIndex(([, old]) => old.refId === refId);
      const [index, item] =
        undoable === -1
          ? [model.length, { refId, label: null, services: [] }]
          : removed.splice(undoable, 1)[0];
      model.splice(index, 0, item);
    }
    const steps = [
      save,
      save,
      save,
      save,
      onItem((item, index) => {
        const to = below(model.length);
        list.moveTo(item, to);
        model.splice(to, 0, ...model.splice(index, 1));
      }),
      onItem((item, index) => {
        const label = ['', 'Home', '<b>家</b>'][below(3)];
        list.rename(item, ` ${label} `);
        model[index] = { ...model[index], label: label || null };
      }),
      onItem((item, index) => {
        const [serviceNo, { services }] = [String(below(3)), model[index]];
        const others = services.filter((picked) => picked !== serviceNo);
        const isAdded = others.length === services.length;
        list.pick(item, serviceNo, isAdded);
        model[index] = {
          ...model[index],
          services: isAdded ? [...others, serviceNo] : others,
        };
      }),
      onItem((item, index) => {
        list.remove(item, '');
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
        phone.failsToRead = () => false;
        [model, removed] = [[...stored], []];
      },
    ];

    for (let step = 0; step < 3000; step++) {
      await steps[below(steps.length)]();
      for (let tick = 0; tick < 60; tick++) await null;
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
