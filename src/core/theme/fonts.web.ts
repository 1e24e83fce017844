import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { useSyncExternalStore } from 'react';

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

const readTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_BROWSER_FONT_SIZE;

let textScale = readTextScale();

/** No event tells of a new font size, but an element sized by it resizes. */
function watchTextScale(onChange: () => void): () => void {
  const gauge = document.createElement('div');
  gauge.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
  const observer = new ResizeObserver(() => {
    textScale = readTextScale();
    onChange();
  });
  observer.observe(document.body.appendChild(gauge));
  return () => {
    observer.disconnect();
    gauge.remove();
  };
}

export const useSystemTextScale = (): number =>
  useSyncExternalStore(watchTextScale, () => textScale);

/** A CSS length, which a browser takes where a phone takes a number. */
export const fontSize = (points: number, maxScale: number): number =>
  `min(${points / DEFAULT_BROWSER_FONT_SIZE}rem, ${points * maxScale}px)` as unknown as number;
