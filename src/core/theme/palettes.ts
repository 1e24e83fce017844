const light = {
  page: '#FAF9F5',
  card: '#FFFFFF',
  text: '#111111',
  secondary: '#636368',
  green: '#17753A',
  amber: '#8F5A00',
  red: '#C0281C',
  blue: '#0560D8',
  /** Text on a solid green or red. */
  onAccent: '#FFFFFF',
  tint: 'rgba(17, 17, 17, 0.08)',
  greenTint: 'rgba(83, 196, 108, 0.22)',
  blueTint: 'rgba(7, 114, 255, 0.14)',
  amberTint: 'rgba(242, 184, 75, 0.22)',
  redTint: 'rgba(255, 131, 120, 0.16)',
  /** A title slab, solid so that content can scroll under it. */
  slab: '#E2F1DF',
  hairline: 'rgba(17, 17, 17, 0.12)',
  frost: 'rgba(255, 255, 255, 0.88)',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

/** The colours that keep 4.5:1 as text on a page, a card or a tint. */
export type TextColor =
  'text' | 'secondary' | 'green' | 'amber' | 'red' | 'blue' | 'onAccent';

export const palettes: Record<Scheme, Palette> = {
  light,
  dark: {
    ...light,
    page: '#101211',
    card: '#1C1F1D',
    text: '#F4F4F2',
    secondary: '#A5A8A6',
    green: '#6FD888',
    amber: '#F2B84B',
    red: '#FF8378',
    blue: '#6FAEFF',
    onAccent: '#101211',
    tint: 'rgba(244, 244, 242, 0.1)',
    blueTint: 'rgba(7, 114, 255, 0.24)',
    amberTint: 'rgba(242, 184, 75, 0.14)',
    slab: '#1B2E20',
    hairline: 'rgba(244, 244, 242, 0.14)',
    frost: 'rgba(28, 31, 29, 0.9)',
  },
};
