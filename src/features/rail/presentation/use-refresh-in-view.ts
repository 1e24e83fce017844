import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import { mayRequest } from '@/core/device-status';

/**
 * Keeps a source fresh while the screen is in view and online. Every tick of
 * the clock tries, and `refresh` lets one try a minute through. So a failure is
 * retried as soon as its minute is up, whichever screen met it.
 */
export function useRefreshInView(refresh: () => Promise<void>): void {
  const { clock, device } = useCore();
  const isFocused = useIsFocused();
  const isAllowed = useStore(device, mayRequest);

  useEffect(() => {
    if (!isFocused || !isAllowed) return;
    void refresh();
    return clock.subscribe(() => void refresh());
  }, [isFocused, isAllowed, refresh, clock]);
}
