import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Answers Android's Back while `isActive`. The latest to become active is asked
 * first, and `respond` gives whether it dealt with the press.
 */
export function useSystemBack(respond: () => boolean, isActive = true): void {
  const onBack = useEffectEvent(respond);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () =>
      onBack(),
    );
    return () => back.remove();
  }, [isActive]);
}
