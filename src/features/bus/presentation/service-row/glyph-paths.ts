// Every glyph is an outline of one stroke width, so that all those of one
// colour in a row can be a single path.
import { LOADS, type BusType, type Load } from '../../domain/bus-arrival';

export type Ink = 'secondary' | 'green' | 'amber' | 'red';
export type Stroke = [ink: Ink, path: string];

export const GLYPH_HEIGHT = 14;

/** Where each glyph starts within its bus's column. */
export const DECK_X = 15;
export const RAMP_X = 36;

const LOAD_INKS: Record<Load, Ink> = { SEA: 'green', SDA: 'amber', LSD: 'red' };
const BAR_HEIGHTS = [3.5, 6.5, 9.5];

/** One to three bars, so that the load reads without its colour. */
export const loadStrokes = (load: Load, x: number): Stroke[] =>
  BAR_HEIGHTS.map((height, bar) => {
    const foot = `M${x + 1 + bar * 4} 12h1.4`;
    return bar <= LOADS.indexOf(load)
      ? [LOAD_INKS[load], `${foot}v-${height}h-1.4zm.7 0v-${height}`]
      : ['secondary', foot];
  });

/** A bus's body from the side, with rounded corners and its top left at x, y. */
const body = (x: number, y: number, width: number): string =>
  `M${x + 1.5} ${y}h${width - 3}q1.5 0 1.5 1.5V11H${x}V${y + 1.5}q0-1.5 1.5-1.5`;

const wheel = (x: number): string => `M${x} 11v1.4h1V11`;

const DECKS: Record<BusType, (x: number) => string> = {
  SD: (x) => body(x + 2, 5.5, 14) + wheel(x + 4.5) + wheel(x + 12.5),
  DD: (x) =>
    `${body(x + 2, 1.5, 14)}M${x + 2} 6.2h14${wheel(x + 4.5)}${wheel(x + 12.5)}`,
  BD: (x) =>
    `${body(x + 1, 5.5, 7)}${body(x + 10.5, 5.5, 7)}M${x + 8} 9h2.5${wheel(x + 4)}${wheel(x + 13.5)}`,
};

export const deckStroke = (type: BusType, x: number): Stroke => [
  'secondary',
  DECKS[type](x),
];

/** A wheelchair, which is red and struck through for a bus with no ramp. */
export function rampStroke(hasRamp: boolean, x: number): Stroke {
  const chair = `M${x + 4.4} 1.9a.6 .6 0 1 0 1.2 0a.6 .6 0 1 0-1.2 0M${x + 5} 4.4V8h3.4l1.4 3.8h1M${x + 3} 6.4a3.2 3.2 0 1 0 4.2 4`;
  return hasRamp
    ? ['secondary', chair]
    : ['red', `${chair}M${x + 0.8} 12.6l10.4-10.6`];
}
