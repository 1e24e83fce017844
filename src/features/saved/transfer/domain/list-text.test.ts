import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { parseLabel } from '../../domain/label';
import { MAX_TEXT_LENGTH, readListText, writeListText } from './list-text';

const FIXTURE = readFileSync('test/fixtures/transfer-v1.txt', 'utf8');

const stop = (refId, label = null, services = []) => ({
  kind: 'bus_stop',
  refId,
  label,
  services,
});
const station = (refId, label = null) => ({
  ...stop(refId, label),
  kind: 'station',
});

const PLACES = [
  stop('01012', 'Office 办公室 🏢', ['12', '12e']),
  station('JUR'),
  stop('27381', 'வீடு'),
  stop('54248', "Mum's “place” 👩‍👧", ['133']),
  station('RFP', 'Gym, 50%'),
  stop('N4401'),
];

test('the first format’s fixture is read whole, and is what the app writes', () => {
  expect(readListText(FIXTURE)).toEqual({ places: PLACES });
  expect(writeListText(PLACES)).toBe(FIXTURE.trim());
});

/** Labels that look like the format's own parts. */
const AWKWARD = [
  '];',
  'End of list, 1 place',
  'SG Commute list, version 2:',
  '%41+',
  '> "a"',
  '*_~',
];

const anyLabel = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 30 }),
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.string({ maxLength: 30 }),
    fc.constantFrom(...AWKWARD),
  )
  .map((typed) => parseLabel(typed).label ?? null);

const anyList = fc.array(
  fc.oneof(
    fc
      .tuple(
        fc.stringMatching(/^[0-9N]\d{4}$/),
        anyLabel,
        fc.uniqueArray(fc.stringMatching(/^\d{1,3}[A-Za-z#-]?$/), {
          maxLength: 5,
        }),
      )
      .map((fields) => stop(...fields)),
    fc
      .tuple(fc.stringMatching(/^[A-Z]{3}$/), anyLabel)
      .map((fields) => station(...fields)),
  ),
  { minLength: 1, maxLength: 50 },
);

/** What mail and chat apps do to a message. */
const anyJourney = fc.array(
  fc.oneof(
    fc.constantFrom(
      (text) =>
        `On 6 Jan, Me <me@example.com> wrote:\n${text}\n-- \nSent from my phone; 2 places`,
      (text) => `Subject: ${text.slice(0, 40)}\n\n${text}`,
      (text) => text.replace(/\n/g, '\r\n'),
      (text) => text.replace(/\n/g, ''),
      (text) => text.replace(/\n/g, '\u2028'),
      (text) => text.replace(/ /g, '\u00A0'),
      (text) => text.replace(/^/gm, '> '),
      (text) => text.replace(/^/gm, '\u200E'),
      (text) => `“${text.replace(/'/g, '’').replace(/"/g, '”')}”`,
      (text) => text.replace(/[*_~`]/g, ''),
    ),
    fc
      .integer({ min: 10, max: 80 })
      .map(
        (width) => (text) =>
          text.replace(new RegExp(`.{${width}}`, 'g'), '$&\n'),
      ),
  ),
  { maxLength: 4 },
);

test('any list comes back the same, however it was sent', () => {
  fc.assert(
    fc.property(anyList, anyJourney, (places, journey) => {
      const received = journey.reduce(
        (text, step) => step(text),
        writeListText(places),
      );
      expect(readListText(received)).toEqual({ places });
    }),
    { numRuns: 300 },
  );
});

test('a text cut anywhere, at either end or by whole lines, adds nothing', () => {
  const text = FIXTURE.trim();
  const lines = text.split('\n');
  const cuts = [
    // The final "s" carries nothing, and a scrap is not known for a list.
    ...Array.from({ length: text.length - 16 }, (_, end) =>
      text.slice(0, end + 15),
    ),
    ...Array.from({ length: text.length - 21 }, (_, start) =>
      text.slice(start + 1),
    ),
    ...lines.map((_, lost) =>
      lines.filter((_, index) => index !== lost).join('\n'),
    ),
  ];
  for (const cut of cuts) {
    expect([cut, readListText(cut)]).toEqual([cut, { cause: 'cut-short' }]);
  }
});

test.each([
  ['other text', 'See you at the bus stop', { cause: 'no-list' }],
  ['a later format', 'SG Commute list, version 2: {"a":1}', { cause: 'newer' }],
  [
    'too much text',
    FIXTURE + ' '.repeat(MAX_TEXT_LENGTH),
    { cause: 'too-large' },
  ],
  [
    'too many places',
    writeListText(Array(201).fill(station('JUR'))),
    { cause: 'too-large' },
  ],
  [
    'two lists',
    FIXTURE + writeListText([station('JUR')]),
    { cause: 'several' },
  ],
  [
    'a wrong code',
    FIXTURE.replace('27381', '2738'),
    { cause: 'damaged', place: 3 },
  ],
  [
    'lost characters',
    FIXTURE.replace('办公室', '???'),
    { cause: 'damaged', place: 1 },
  ],
  [
    'a broken escape',
    FIXTURE.replace('%E2%80%9C', '%E2%80'),
    { cause: 'damaged', place: 4 },
  ],
  [
    'a lost line end',
    FIXTURE.replace('JUR;', 'JUR'),
    { cause: 'damaged', place: 2 },
  ],
  [
    'a long label',
    FIXTURE.replace('வீடு', 'a'.repeat(31)),
    { cause: 'label-too-long', place: 3 },
  ],
])('%s is refused with its cause', (_, text, problem) => {
  expect(readListText(text)).toEqual(problem);
});

test('the same list twice, as in a quoted reply, is one list', () => {
  expect(readListText(FIXTURE + FIXTURE.replace(/^/gm, '> '))).toEqual({
    places: PLACES,
  });
});

test('labels obey the rules of typed ones', () => {
  const labels = ['  two\n words ', '\u200B', '\u3164', ''];
  const { places } = readListText(
    writeListText(labels.map((label) => station('JUR', label))),
  );
  expect(places.map(({ label }) => label)).toEqual([
    'two words',
    null,
    null,
    null,
  ]);
});

test('a full list of the longest labels is within the size limit', () => {
  const services = Array.from({ length: 50 }, (_, index) => `${100 + index}e`);
  const places = Array(50).fill(
    stop('01012', `“${'\u0301'.repeat(19)}`.repeat(30), services),
  );
  expect(readListText(writeListText(places))).toEqual({ places });
});
