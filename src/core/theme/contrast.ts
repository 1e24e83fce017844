/** White text reaches 4.5:1 on a ground no lighter than this. */
const LIGHTEST_UNDER_WHITE = 0.18;

/** Past this, a ground would lose its look if darkened, and takes black text. */
const LIGHTEST_TO_DARKEN = 0.3;

/** WCAG's relative luminance. */
function luminanceOf(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel) => channel / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A ground as near to `#RRGGBB` as readable text allows, and that text's colour. */
export function readableOn(colour: string): { ground: string; ink: string } {
  let channels = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  if (luminanceOf(channels) > LIGHTEST_TO_DARKEN) {
    return { ground: colour, ink: '#000000' };
  }
  while (luminanceOf(channels) > LIGHTEST_UNDER_WHITE) {
    channels = channels.map((channel) => Math.floor(channel * 0.97));
  }
  return { ground: `rgb(${channels.join(', ')})`, ink: '#FFFFFF' };
}
