import { parseLabel } from './label';

test.each(['a', '家', '👨‍👩‍👧‍👦', 'வீ', '🇸🇬'])(
  'a label holds 30 of %s and no more',
  (character) => {
    expect(parseLabel(` ${character.repeat(30)}\n`).label).toBe(
      character.repeat(30),
    );
    expect(parseLabel(character.repeat(31)).isTooLong).toBe(true);
  },
);

test.each([
  ['a Hangul filler', '\u3164'],
  ['other fillers', '\u115F\u1160\uFFA0'],
  ['blank Braille', '\u2800 \u2800'],
  ['zero-width characters', '\u200B\u200D\uFEFF\uFE0F'],
  ['a lone accent', '\u0301'],
  ['white space and controls', '\u00A0\t\u3000\u0007'],
])('a label of only %s is blank', (_name, typed) => {
  expect(parseLabel(typed)).toMatchObject({ label: null, length: 0 });
});

test.each([
  ['Mum’s\r\nplace', 'Mum’s place'],
  ['\u202EHome \u0000', 'Home'],
  ['❤️', '❤️'],
])('%j is kept as %j', (typed, label) => {
  expect(parseLabel(typed)).toMatchObject({ label });
});
