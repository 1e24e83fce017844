import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { HoldStore } from './hold';

/** On a phone, a gesture already cancels the scroll and the press beneath it. */
export function useBrowserGuard(
  _view: RefObject<View | null>,
  _hold: HoldStore,
): void {}
