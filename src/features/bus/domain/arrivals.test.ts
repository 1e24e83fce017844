import * as fc from 'fast-check';
import { failure, success } from '@/core/result';
import { newDevice, pass } from '../../../../test/support/stores';
import { createArrivals } from './arrivals';

const running = (serviceNo) =>
  success([{ serviceNo, operator: '', nextBuses: [] }]);

/** With no `reply`, requests stay open until the test answers them. */
function setUp(reply?) {
  jest.useFakeTimers();
  const requests = [];
  const device = newDevice();
  const getArrivals = (code) =>
    new Promise((answer) => {
      requests.push({ code, answer });
      if (reply) answer(reply());
    });
  const { signal } = new AbortController();
  const arrivals = createArrivals({ getArrivals }, device, signal);
  const shown = (code) =>
    arrivals.store
      .getState()
      .get(code)
      ?.reply?.services.map((row) => row.serviceNo);
  return { arrivals, device, requests, shown };
}

test('cards ask four at a time, and the board does not queue', async () => {
  const { arrivals, requests } = setUp();
  arrivals.watch([...'abcdef'], 'card');
  arrivals.watch(['z'], 'board');
  expect(requests.map(({ code }) => code).join('')).toBe('abcdz');

  requests[0].answer(running('1'));
  requests[4].answer(running('1'));
  await pass(0);
  expect(requests.map(({ code }) => code).join('')).toBe('abcdze');
});

test('a card reuses a reply for 20 s, and a board always asks', async () => {
  const { arrivals, requests } = setUp(() => running('1'));
  const glance = (watcher) => arrivals.watch(['a'], watcher)();
  glance('card');
  await pass(19_000);
  glance('card');
  expect(requests).toHaveLength(1);
  await pass(1000);
  glance('card');
  await pass(0);
  glance('board');
  expect(requests).toHaveLength(3);
});

test('the 30 s count from the start of a slow request', async () => {
  const { arrivals, requests } = setUp();
  arrivals.watch(['a'], 'board');
  await pass(7000);
  requests[0].answer(running('1'));
  await pass(22_999);
  expect(requests).toHaveLength(1);
  await pass(1);
  expect(requests).toHaveLength(2);
});

test('a late reply never overwrites a newer one', async () => {
  const { arrivals, requests, shown } = setUp();
  arrivals.watch(['a'], 'card');
  await pass(4000);
  arrivals.watch(['a'], 'board');
  requests[1].answer(running('new'));
  await pass(10);
  requests[0].answer(running('old'));
  await pass(10);
  expect(shown('a')).toEqual(['new']);
});

test('cards back off while the feed fails, and recover with it', async () => {
  let reply = failure('server');
  const { arrivals, requests } = setUp(() => reply);
  arrivals.watch(['a'], 'card');
  await pass(299_000);
  expect(requests).toHaveLength(3);

  reply = running('1');
  await pass(61_000);
  expect(requests).toHaveLength(6);
});

test('only a second empty reply is believed', async () => {
  const replies = [
    running('1'),
    success([]),
    running('2'),
    success([]),
    success([]),
  ];
  const { arrivals, shown } = setUp(() => replies.shift());
  arrivals.watch(['a'], 'board');
  await pass(30_500);
  expect(shown('a')).toEqual(['1']);
  await pass(1000);
  expect(shown('a')).toEqual(['2']);
  await pass(31_000);
  expect(shown('a')).toEqual([]);
});

test.each(['isForeground', 'isOnline'])(
  'asking waits for %s, then resumes at once',
  async (flag) => {
    const { arrivals, device, requests } = setUp(() => running('1'));
    arrivals.watch(['a'], 'board');
    device.setState({ [flag]: false });
    await pass(600_000);
    expect(requests).toHaveLength(1);
    device.setState({ [flag]: true });
    expect(requests).toHaveLength(2);
  },
);

test('stops that nobody watches are forgotten', async () => {
  const { arrivals } = setUp(() => running('1'));
  arrivals.watch(['a'], 'board');
  arrivals.watch(['b'], 'card')();
  await pass(400_000);
  expect([...arrivals.store.getState().keys()]).toEqual(['a']);
});

test('a reply that waited out a suspension is not taken as fresh', async () => {
  const { arrivals, requests, shown } = setUp();
  arrivals.watch(['a'], 'board');
  jest.setSystemTime(Date.now() + 600_000);
  requests[0].answer(running('1'));
  await pass(0);
  expect(shown('a')).toBeUndefined();
  expect(requests).toHaveLength(2);
});

test('a feed that flaps, lags and reorders never turns times back', async () => {
  const step = fc.oneof(
    fc.record({ answer: fc.nat(), isUp: fc.boolean() }),
    fc.record({ wait: fc.nat(40_000) }),
    fc.record({ isOnline: fc.boolean() }),
    fc.record({ reopen: fc.constantFrom('a', 'b') }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40 }), async (steps) => {
      jest.clearAllTimers();
      const { arrivals, device, requests, shown } = setUp();
      const latest = { a: -1, b: -1 };
      arrivals.watch(['a', 'b'], 'card');

      for (const { answer, isUp, wait, isOnline, reopen } of steps) {
        if (reopen) arrivals.watch([reopen], 'board')();
        if (isOnline !== undefined) device.setState({ isOnline });
        const open = requests.filter(({ isAnswered }) => !isAnswered);
        const request = open[answer % open.length];
        if (request) {
          request.isAnswered = true;
          // Each reply's one service is named after its request's place.
          request.answer(
            isUp ? running(requests.indexOf(request)) : failure('server'),
          );
        }
        await pass(wait ?? 0);
        for (const code of ['a', 'b']) {
          const [place = -1] = shown(code) ?? [];
          expect(place).toBeGreaterThanOrEqual(latest[code]);
          expect(requests[place]?.code ?? code).toBe(code);
          latest[code] = place;
        }
      }
    }),
    { seed: 6, numRuns: 100 },
  );
});
