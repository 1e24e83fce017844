import {
  newTools,
  pass,
  shiftPhoneClock,
  stopTools,
} from '../../test/support/stores';
import { DAY, MINUTE, SECOND } from './time';

const START = Date.parse('2027-01-06T08:00:00+08:00');
const tell = (clock, time) => clock.learn(time, time + SECOND);

beforeEach(() => jest.useFakeTimers({ now: START }));

test('it follows the phone until the feed has told the time', async () => {
  const { clock } = newTools();
  shiftPhoneClock(-DAY);
  expect(clock.now()).toBe(START - DAY);

  tell(clock, START);
  expect(clock.getState().now).toBe(START);
  await pass(2000);
  expect(clock.getState().now).toBe(START + 2000);
});

test('a few seconds of difference, or a slow reply, move nothing', () => {
  const { clock } = newTools();
  tell(clock, START + 4000);
  tell(clock, START - 4000);
  clock.learn(START - 7000, START + 1000);
  expect(clock.now()).toBe(START);
});

test.each([-90 * SECOND, DAY])(
  'a change of %d ms in view moves neither the time nor any age',
  async (change) => {
    const { clock } = newTools();
    tell(clock, START);
    const before = clock.steady();
    shiftPhoneClock(change);
    await pass(1000);
    expect(clock.now()).toBe(START + 1000);
    expect(clock.steady() - before).toBe(1000);
  },
);

test('sleep counts, although the monotonic clock stops', () => {
  const { clock, device } = newTools();
  tell(clock, START + DAY);
  const before = clock.steady();
  device.setState({ isForeground: false });
  shiftPhoneClock(10 * MINUTE);
  device.setState({ isForeground: true });
  expect(clock.getState().now).toBe(START + DAY + 10 * MINUTE);
  expect(clock.steady() - before).toBe(10 * MINUTE);
});

test('once stopped, nothing starts it again', async () => {
  const { clock, device } = newTools();
  stopTools();
  device.setState({ isOnline: false });
  tell(clock, START + DAY);
  await pass(5000);
  expect(clock.getState().now).toBe(START);
  expect(jest.getTimerCount()).toBe(0);
});
