import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

const FILES = { Inter: Inter_400Regular, InterSemiBold: Inter_600SemiBold };
const DEFAULT_BROWSER_FONT_SIZE = 16;

for (const [family, file] of Object.entries(FILES)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(family, source, { display: 'swap' }));
}

export const fontFamily = {
  regular: 'Inter, sans-serif',
  bold: 'InterSemiBold, sans-serif',
};

export const textScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_BROWSER_FONT_SIZE;

export const fontSize = (points: number, maxScale: number): number =>
  points * Math.min(textScale, maxScale);
