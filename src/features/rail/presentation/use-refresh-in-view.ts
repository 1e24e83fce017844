import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCore } from '@/core/core-context';
import { mayRequest } from '@/core/device-status';

/** Refreshes when the screen comes into view online, then at `everyMs` if given. */
export function useRefreshInView(
  refresh: () => Promise<void>,
  everyMs?: number,
): void {
  const isFocused = useIsFocused();
  const isAllowed = useStore(useCore().device, mayRequest);

  useEffect(() => {
    if (!isFocused || !isAllowed) return;
    void refresh();
    if (!everyMs) return;
    const timer = setInterval(refresh, everyMs);
    return () => clearInterval(timer);
  }, [isFocused, isAllowed, refresh, everyMs]);
}
