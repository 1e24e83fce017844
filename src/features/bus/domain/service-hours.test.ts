import { strings } from '@/core/strings';
import {
  NO_BUS,
  wireHours,
  wireRoute,
  type WireRouteRow,
} from '../../../../scripts/fake-feed/made-up-routes';
import { guideTo } from '../../../../test/support/route-guide';
import { scheduleAt } from './service-hours';

type WireHours = ReturnType<typeof wireHours>;

const [WED, THU, FRI, SAT, SUN] = ['01-06', '01-07', '01-08', '01-09', '01-10'];
const HOLIDAY_MONDAY = '02-08';

/** What a board would say at 01012, all the way from LTA's rows. */
function wordsFor(rows: WireRouteRow[], date: string, time: string): string {
  const [service] = guideTo(rows).servicesAt('01012');
  const now = Date.parse(`2027-${date}T${time}:00+08:00`);
  const schedule = scheduleAt(service?.hours ?? [], now);
  if (schedule.status === 'not-running') {
    return strings.routes.notRunning(schedule.firstBus);
  }
  return schedule.status === 'running' && schedule.lastBus
    ? strings.routes.lastBus(schedule.lastBus)
    : schedule.status;
}

const withHours = (hours: WireHours) => (date: string, time: string) =>
  wordsFor(wireRoute('1', ['01012', '01112'], hours), date, time);

test('the last bus is named for its last hour, to the end of its minute', () => {
  const at = withHours(wireHours(['0545', '2333']));
  expect(at(WED, '05:44')).toBe('Not running · first bus 05:45');
  expect(at(WED, '05:45')).toBe('running');
  expect(at(WED, '22:32')).toBe('running');
  expect(at(WED, '22:33')).toBe('Last bus 23:33');
  expect(at(WED, '23:33')).toBe('Last bus 23:33');
  expect(at(WED, '23:34')).toBe('Not running · first bus 05:45');
});

test('2400 is midnight', () => {
  const at = withHours(wireHours(['0545', '2400']));
  expect(at(WED, '23:40')).toBe('Last bus 00:00');
  expect(at(THU, '00:01')).toBe('Not running · first bus 05:45');
});

test('on Saturday at 00:30, Friday’s last bus is to come, and then Saturday’s first', () => {
  const at = withHours(wireHours(['0545', '0047'], ['0610', '2300']));
  expect(at(SAT, '00:30')).toBe('Last bus 00:47');
  expect(at(SAT, '02:00')).toBe('Not running · first bus 06:10');
});

test('a trip wholly after midnight runs only then', () => {
  const at = withHours(wireHours(['0021', '0036'], NO_BUS));
  expect(at(WED, '12:00')).toBe('Not running · first bus 00:21');
  expect(at(SAT, '00:25')).toBe('Last bus 00:36');
  expect(at(SAT, '00:40')).toBe('Not running · first bus Tue 00:21');
});

test('“-” is no bus that day, and the day is named unless it is the coming one', () => {
  const at = withHours(wireHours(['0706', '0830'], NO_BUS));
  expect(at(THU, '09:00')).toBe('Not running · first bus 07:06');
  expect(at(FRI, '09:00')).toBe('Not running · first bus Mon 07:06');
  expect(at(SUN, '07:00')).toBe('Not running · first bus Mon 07:06');
  expect(at(SUN, '22:00')).toBe('Not running · first bus 07:06');
  expect(withHours(wireHours(NO_BUS))(WED, '12:00')).toBe('Not running');
});

test('a holiday Monday keeps Sunday’s hours', () => {
  const weekdays = withHours(wireHours(['0706', '0830'], NO_BUS));
  expect(weekdays(HOLIDAY_MONDAY, '07:00')).toBe(
    'Not running · first bus Tue 07:06',
  );
  const sundays = withHours(wireHours(NO_BUS, NO_BUS, ['0611', '2342']));
  expect(sundays(HOLIDAY_MONDAY, '07:00')).toBe('running');
});

test.each<[string, string]>([
  ['0520', '0000'],
  ['2359', '2340'],
  ['0520', '-'],
  ['0520', '2575'],
  ['', ''],
])('nothing is claimed from the faulty hours “%s” to “%s”', (first, last) => {
  expect(withHours(wireHours([first, last]))(WED, '12:00')).toBe('unknown');
});

test('a terminus’s arrival row does not keep its service running', () => {
  const rows = [
    ...wireRoute('1', ['01012', '01112'], wireHours(['0530', '2330'])),
    ...wireRoute('1', ['01012'], {
      StopSequence: 3,
      ...wireHours(['0630', '0030']),
    }),
  ];
  expect(wordsFor(rows, WED, '23:40')).toBe('Not running · first bus 05:30');
});

test('where a loop calls twice, each visit’s last bus is named in turn', () => {
  const rows = wireRoute('1', [
    '84009',
    '01012',
    '10499',
    '01012',
    '84009',
  ]).map((row) =>
    row.StopSequence === 4 ? { ...row, ...wireHours(['0610', '0010']) } : row,
  );
  expect(wordsFor(rows, WED, '23:20')).toBe('Last bus 23:30');
  expect(wordsFor(rows, WED, '23:40')).toBe('Last bus 00:10');
});
