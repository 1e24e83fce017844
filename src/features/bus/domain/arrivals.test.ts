import * as fc from 'fast-check';
import { failure, success } from '@/core/result';
import { MINUTE, sleep } from '@/core/time';
import {
  newTools,
  pass,
  shiftPhoneClock,
  stopTools,
} from '../../../../test/support/stores';
import { createArrivals } from './arrivals';
import { freshnessOf } from './freshness';

const running = (serviceNo, dueIn = 5 * MINUTE) =>
  success([
    {
      serviceNo,
      operator: '',
      nextBuses: [{ estimatedArrival: Date.now() + dueIn }],
    },
  ]);
const EMPTY = success([]);
const DOWN = failure('server');
const hang = () => sleep(8000).then(() => failure('timeout'));

beforeEach(() => jest.useFakeTimers());

/** With no `reply`, requests stay open until the test answers them. */
function setUp(reply?) {
  const requests = [];
  const tools = newTools();
  const { clock, device } = tools;
  const getArrivals = (code) =>
    new Promise((answer) => {
      requests.push({ code, answer });
      if (reply) answer(reply());
    });
  const arrivals = createArrivals({ getArrivals }, tools);

  /** What a screen would draw: the status, then the service numbers. */
  function shown(code) {
    const known = arrivals.store.getState().get(code);
    const { isOnline } = device.getState();
    const { status, isUsable } = freshnessOf(known, isOnline, clock.getState());
    const services = isUsable ? known.reply.services : [];
    return [status, ...services.map((row) => row.serviceNo)];
  }
  const asked = () => requests.map(({ code }) => code).join('');
  return { arrivals, device, requests, shown, asked };
}

describe('asking', () => {
  test('cards ask four at a time, and the board does not queue', async () => {
    const { arrivals, requests, asked } = setUp();
    arrivals.watch([...'abcdef'], 'card');
    arrivals.watch(['z'], 'board');
    expect(asked()).toBe('abcdz');

    requests[0].answer(running('1'));
    requests[4].answer(running('1'));
    await pass(0);
    expect(asked()).toBe('abcdze');
  });

  test('a card reuses a reply for 20 s, and a board asks', async () => {
    const { arrivals, asked } = setUp(() => running('1'));
    const glance = (watcher) => arrivals.watch(['a'], watcher)();
    glance('card');
    await pass(19_000);
    glance('card');
    expect(asked()).toBe('a');
    await pass(1000);
    glance('card');
    await pass(0);
    glance('board');
    expect(asked()).toBe('aaa');
  });

  test('a healthy stop costs two calls a minute, counted from each start', async () => {
    const { arrivals, requests } = setUp(() =>
      sleep(7000).then(() => running('1')),
    );
    arrivals.watch(['a'], 'board');
    arrivals.watch(['a'], 'card');
    await pass(10 * MINUTE - 1);
    expect(requests).toHaveLength(20);
    await pass(1);
    expect(requests).toHaveLength(21);
  });

  test.each(['board', 'card'])(
    'a %s takes a prefetch over, whether it is out or answered',
    async (watcher) => {
      const { arrivals, requests, shown, asked } = setUp();
      arrivals.prefetch(['a', 'b']);
      requests[0].answer(running('1'));
      await pass(6000);
      arrivals.watch(['a', 'b'], watcher);
      requests[1].answer(running('2'));
      await pass(0);
      expect(asked()).toBe('ab');
      expect([shown('a'), shown('b')]).toEqual([
        ['live', '1'],
        ['live', '2'],
      ]);
    },
  );

  test('a prefetch that no screen takes over asks only once', async () => {
    const { arrivals, asked } = setUp(() => DOWN);
    arrivals.prefetch([...'abcde']);
    await pass(10 * MINUTE);
    expect(asked()).toBe('abcde');
  });

  test.each(['isForeground', 'isOnline'])(
    'it waits for %s, then resumes at once',
    async (flag) => {
      const { arrivals, device, asked } = setUp(() => running('1'));
      arrivals.watch(['a'], 'board');
      device.setState({ [flag]: false });
      await pass(10 * MINUTE);
      expect(asked()).toBe('a');
      device.setState({ [flag]: true });
      expect(asked()).toBe('aa');
    },
  );

  test('stops that nobody watches are forgotten', async () => {
    const { arrivals } = setUp(() => running('1'));
    arrivals.watch(['a'], 'board');
    arrivals.watch(['b'], 'card')();
    await pass(400_000);
    expect([...arrivals.store.getState().keys()]).toEqual(['a']);
  });
});

describe('no good reply is lost', () => {
  async function refreshEvery2s(arrivals, times) {
    for (let count = 0; count < times; count++) {
      await pass(2000);
      void arrivals.refresh();
    }
  }

  test('Refresh joins a slow request', async () => {
    const { arrivals, shown, asked } = setUp(() =>
      sleep(3000).then(() => running('1')),
    );
    arrivals.watch(['a'], 'board');
    await refreshEvery2s(arrivals, 1);
    await pass(1000);
    expect([asked(), shown('a')]).toEqual(['a', ['live', '1']]);
  });

  test('Refresh does not hold off "unavailable" on a hanging feed', async () => {
    const { arrivals, shown } = setUp(hang);
    arrivals.watch(['a'], 'board');
    await refreshEvery2s(arrivals, 4);
    expect(shown('a')).toEqual(['unavailable']);
  });

  test('on a hanging feed every card gets its turn, and Refresh ends', async () => {
    const { arrivals, shown } = setUp(hang);
    const ended = jest.fn();
    arrivals.watch([...'abcdefghi'], 'card');
    void arrivals.refresh().then(ended);
    await pass(23_000);
    expect(ended).not.toHaveBeenCalled();
    await pass(1000);
    expect(ended).toHaveBeenCalled();
    expect(shown('i')).toEqual(['unavailable']);
  });

  test('a board joins its card’s request', async () => {
    const { arrivals, requests, shown, asked } = setUp();
    arrivals.watch(['a'], 'card');
    await pass(4000);
    arrivals.watch(['a'], 'board');
    requests[0].answer(running('1'));
    await pass(0);
    expect([asked(), shown('a')]).toEqual(['a', ['live', '1']]);
  });

  test.each([
    ['counts if it is the newest', [0], 'old'],
    ['never replaces a newer one', [1, 0], 'new'],
  ])('a reply from before an outage %s', async (_, order, expected) => {
    const { arrivals, device, requests, shown } = setUp();
    arrivals.watch(['a'], 'board');
    device.setState({ isOnline: false });
    device.setState({ isOnline: true });
    for (const place of order) {
      requests[place].answer(running(['old', 'new'][place]));
      await pass(10);
    }
    expect(shown('a')).toEqual(['live', expected]);
  });

  test('one failed call is tried again within 2 s', async () => {
    const replies = [DOWN, running('1')];
    const { arrivals, shown } = setUp(() => replies.shift());
    arrivals.watch(['a'], 'card');
    await pass(1000);
    expect(shown('a')).toEqual(['unavailable']);
    await pass(1000);
    expect(shown('a')).toEqual(['live', '1']);
  });

  test('cards spread out after a refused burst, and are not refused again', async () => {
    let calls = [];
    let refusals = 0;
    const { arrivals, shown } = setUp(() => {
      calls = [...calls.filter((at) => at > Date.now() - 1000), Date.now()];
      if (calls.length <= 3) return running('1');
      refusals += 1;
      return DOWN;
    });
    const codes = [...'abcdefgh'];
    arrivals.watch(codes, 'card');
    await pass(4000);
    expect(codes.map(shown)).toEqual(codes.map(() => ['live', '1']));
    expect(refusals).toBeGreaterThan(0);
    refusals = 0;
    await pass(5 * MINUTE);
    expect(refusals).toBe(0);
  });

  test('a long outage is asked less often, and ends within 30 s of the feed', async () => {
    let reply = () => DOWN;
    const { arrivals, requests, shown } = setUp(() => reply());
    arrivals.watch(['a'], 'card');
    await pass(305_000);
    expect(requests).toHaveLength(16);
    reply = () => running('1');
    await pass(25_000);
    expect(shown('a')).toEqual(['live', '1']);
  });
});

describe('no glitch is believed', () => {
  /** The feed runs bus 1, and answers empty for a while from its second call. */
  async function emptyFor(ms, dueIn?) {
    const emptyFrom = Date.now() + 30_000;
    const { arrivals, shown } = setUp(() =>
      Date.now() >= emptyFrom && Date.now() < emptyFrom + ms
        ? EMPTY
        : running('1', dueIn),
    );
    arrivals.watch(['a'], 'board');
    await pass(30_000);
    return shown;
  }

  test('a bus that is due stays, greyed, through 3 s of empty replies', async () => {
    const shown = await emptyFor(3000);
    await pass(2900);
    expect(shown('a')).toEqual(['waiting', '1']);
    await pass(100);
    expect(shown('a')).toEqual(['live', '1']);
  });

  test('empty replies that span 20 s are believed', async () => {
    const shown = await emptyFor(Infinity);
    await pass(19_900);
    expect(shown('a')).toEqual(['waiting', '1']);
    await pass(100);
    expect(shown('a')).toEqual(['live']);
  });

  test('a stop with no bus due is empty after 1 s', async () => {
    const shown = await emptyFor(Infinity, 10_000);
    await pass(1000);
    expect(shown('a')).toEqual(['live']);
  });

  test('a reply that waited out the phone’s sleep is not taken as fresh', async () => {
    const { arrivals, device, requests, shown, asked } = setUp();
    arrivals.watch(['a'], 'board');
    device.setState({ isForeground: false });
    shiftPhoneClock(10 * MINUTE);
    device.setState({ isForeground: true });
    requests[0].answer(running('1'));
    await pass(0);
    expect([asked(), shown('a')]).toEqual(['aa', ['waiting']]);
  });
});

test('any history of faults never turns times back, and a healthy feed ends it', async () => {
  const step = fc.oneof(
    fc.record({ answer: fc.nat(), kind: fc.constantFrom('up', DOWN, EMPTY) }),
    fc.record({ wait: fc.nat(40_000) }),
    fc.record({ status: fc.record({ isOnline: fc.boolean() }) }),
    fc.record({ status: fc.record({ isForeground: fc.boolean() }) }),
    fc.record({ shift: fc.integer({ min: -600_000, max: 600_000 }) }),
    fc.record({ reopen: fc.constantFrom('a', 'f') }),
    fc.record({ call: fc.constantFrom('refresh', 'prefetch') }),
  );
  const codes = [...'abcdef'];

  async function live(steps) {
    stopTools();
    const { arrivals, device, requests, shown } = setUp();
    const latest = {};
    const openRequests = () => requests.filter(({ isOver }) => !isOver);

    // Each reply's one service is named after its request's place.
    function end(request, kind) {
      request.isOver = true;
      request.answer(kind === 'up' ? running(requests.indexOf(request)) : kind);
    }

    arrivals.watch(codes, 'card');
    for (const { answer, kind, wait, status, shift, reopen, call } of steps) {
      if (reopen) arrivals.watch([reopen], 'board')();
      if (status) device.setState(status);
      if (shift) shiftPhoneClock(shift);
      if (call) void arrivals[call](['a', 'z']);
      const request = openRequests()[answer % openRequests().length];
      if (request) end(request, kind);
      await pass(wait ?? 0);
      for (const code of codes) {
        const [, place = latest[code]] = shown(code);
        if (place === undefined) continue;
        expect(place).toBeGreaterThanOrEqual(latest[code] ?? 0);
        expect(requests[place].code).toBe(code);
        latest[code] = place;
      }
    }

    device.setState({ isOnline: true, isForeground: true });
    openRequests().forEach((request) => end(request, DOWN));
    const firstHealthy = requests.length;
    for (let passed = 0; passed < 32_000; passed += 500) {
      openRequests().forEach((request) => end(request, 'up'));
      await pass(500);
    }
    for (const code of codes) {
      const [status, place] = shown(code);
      expect(status).toBe('live');
      expect(place).toBeGreaterThanOrEqual(firstHealthy);
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 40 }), live), {
    seed: 6,
    numRuns: 60,
  });
});
