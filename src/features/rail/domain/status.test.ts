import { MINUTE } from '@/core/time';
import { railNetwork as network } from '../data/reference';
import { crowdAt } from './crowd';
import { isCurrent, lineStatuses } from './line-status';

test('a crowd reading is unknown past 30 minutes', () => {
  const readings = [{ stationCode: 'EW24', level: 'high', startTime: 0 }];
  const levelAt = (now) => crowdAt(network.station('JUR'), readings, now).level;
  expect([levelAt(30 * MINUTE), levelAt(30 * MINUTE + 1)]).toEqual([
    'high',
    'unknown',
  ]);
});

test('alerts are current for 30 minutes', () => {
  const reply = { alerts: [], steadyAt: 0 };
  expect(
    [30 * MINUTE, 30 * MINUTE + 1].map((now) => isCurrent(reply, now)),
  ).toEqual([true, false]);
});

test('a line that no alert mentions is not called normal', () => {
  const alerts = [{ lineCode: 'NSL', status: 'normal' }];
  const [nsl, ewl] = lineStatuses(network.lines, alerts, true);
  expect([nsl.status, ewl.status]).toEqual(['normal', 'unknown']);
});
