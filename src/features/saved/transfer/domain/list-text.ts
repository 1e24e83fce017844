// The saved list as text that its owner can read, and send to themselves:
//
//   SG Commute list, version 1:
//   stop 01012: 12, 12e [Office+办公室];
//   station JUR;
//   End of list, 2 places
import { parseLabel } from '../../domain/label';
import type { SavedItem } from '../../domain/saved-item';
import { ESCAPED, escapeValue, unescapeValue, withoutLayout } from './escape';

/** Raise it only with a new fixture. Every version keeps the same first line. */
const VERSION = 1;

/** Both are well above what a full list of the longest labels takes. */
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_TEXT_PLACES = 200;

export type CarriedPlace = Pick<
  SavedItem,
  'kind' | 'refId' | 'label' | 'services'
>;

export type TextProblem =
  | { cause: 'no-list' | 'cut-short' | 'newer' | 'too-large' | 'several' }
  /** `place` counts from 1. */
  | { cause: 'damaged' | 'label-too-long'; place: number };

export type ListReading = { places: CarriedPlace[] } | TextProblem;

// These match text with no layout. A label cannot imitate the first or last
// line, because its commas are escaped.
const FIRST_LINE = /SGCommutelist,version(\d+):/i;
const LAST_LINE = /Endoflist,(\d+)place/i;
const ANY_PART = /SGCommutelist|Endoflist,|stop\w\d{4}[:[;]|station\w{3}[[;]/i;
const PLACE = new RegExp(
  `^(?:stop([0-9A-Z]\\d{4})(?::([^[]+))?|station([0-9A-Z]{2,5}))(?:\\[(${ESCAPED})?])?$`,
  'i',
);
const SERVICE = new RegExp(`^${ESCAPED}$`);

function writePlace({ kind, refId, label, services }: CarriedPlace): string {
  const buses = services.map(escapeValue).join(', ');
  const place =
    kind === 'station'
      ? `station ${refId}`
      : `stop ${refId}${buses && `: ${buses}`}`;
  return label ? `${place} [${escapeValue(label)}];` : `${place};`;
}

export const writeListText = (places: readonly CarriedPlace[]): string =>
  [
    `SG Commute list, version ${VERSION}:`,
    ...places.map(writePlace),
    `End of list, ${places.length} ${places.length === 1 ? 'place' : 'places'}`,
  ].join('\n');

function readServices(text: string | undefined): string[] | null {
  const services = (text?.split(',') ?? []).map((service) =>
    SERVICE.test(service) ? unescapeValue(service) : null,
  );
  return services.every((service) => service !== null)
    ? [...new Set(services)]
    : null;
}

function readPlace(text: string): CarriedPlace | 'damaged' | 'label-too-long' {
  const [, stop, buses, station, escapedLabel = ''] = PLACE.exec(text) ?? [];
  const refId = (stop ?? station)?.toUpperCase();
  const services = readServices(buses);
  const typed = unescapeValue(escapedLabel);
  if (!refId || !services || typed === null) return 'damaged';
  const parsed = parseLabel(typed);
  if (parsed.isTooLong) return 'label-too-long';
  const kind = stop ? 'bus_stop' : 'station';
  return { kind, refId, label: parsed.label, services };
}

function readPlaces(body: string, count: number): ListReading {
  const lines = body.split(';').filter(Boolean);
  if (lines.length > MAX_TEXT_PLACES) return { cause: 'too-large' };
  const places: CarriedPlace[] = [];
  for (const line of lines) {
    const place = readPlace(line);
    if (typeof place === 'string') {
      return { cause: place, place: places.length + 1 };
    }
    places.push(place);
  }
  return places.length < count ? { cause: 'cut-short' } : { places };
}

/** Finds the list in a pasted message. It is read whole, or not at all. */
export function readListText(pasted: string): ListReading {
  if (pasted.length > MAX_TEXT_LENGTH) return { cause: 'too-large' };
  const text = withoutLayout(pasted);

  // A first line can come more than once: as a subject, or in a quoted reply.
  const [, ...parts] = text.split(FIRST_LINE);
  const countsByBody = new Map<string, number>();
  for (let index = 0; index < parts.length; index += 2) {
    if (Number(parts[index]) > VERSION) return { cause: 'newer' };
    const [body = '', count] = parts[index + 1]?.split(LAST_LINE) ?? [];
    if (count) countsByBody.set(body, Number(count));
  }

  const [list, another] = countsByBody;
  if (!list) return { cause: ANY_PART.test(text) ? 'cut-short' : 'no-list' };
  return another ? { cause: 'several' } : readPlaces(...list);
}
