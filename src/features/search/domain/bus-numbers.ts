import type { Route } from '@/features/bus/domain/route-guide';
import { compareServiceNos } from '@/features/bus/domain/service-rows';
import type { Match } from './matcher';
import { readQuery, type Query } from './query';
import { SCORES } from './scores';

/** Words that people put around a number, as in "bus no. 190". */
const BUS_WORDS = ['bus', 'service', 'svc', 'no', 'number'];

/** Such as `190`, `12e` and `nr1`. */
const BUS_NUMBER = /^[a-z]{0,2}\d{1,3}[a-z]{0,2}$/;

/** The bus number that a query may be, in lower case. */
function readBusNumber(words: string[]): string | null {
  const rest = words.filter((word) => !BUS_WORDS.includes(word));
  const isOneNumber = rest.filter((word) => /\d/.test(word)).length === 1;
  const number = rest.join('');
  return isOneNumber && BUS_NUMBER.test(number) ? number : null;
}

/** Whether a query asks for a bus. "EW24" has the shape, but does not. */
export function asksForBus(typed: string): boolean {
  const words = readQuery(typed)?.words ?? [];
  const number = readBusNumber(words);
  return number !== null && (/^\d/.test(number) || words.includes('bus'));
}

/** The bus with the typed number, and then its variants: 12, 12e. */
export function findBuses(
  query: Query,
  services: readonly Route[],
): Match<Route>[] {
  const number = readBusNumber(query.words);
  if (!number) return [];
  const family = new RegExp(`^${number}[a-z]*$`, 'i');
  return services
    .filter(({ serviceNo }) => family.test(serviceNo))
    .sort((a, b) => compareServiceNos(a.serviceNo, b.serviceNo))
    .map((item) => ({ item, score: SCORES.exactCode }));
}
