/** Below this relative luminance, white text reaches 4.5:1; above it, black. */
const TURNING_POINT = 0.18;

/** The text colour that reads on a `#RRGGBB` ground, by WCAG's formula. */
export function inkOn(ground: string): string {
  const channel = (start: number): number => {
    const value = parseInt(ground.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  const luminance =
    0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
  return luminance < TURNING_POINT ? '#FFFFFF' : '#000000';
}
