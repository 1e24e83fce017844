import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH } from '@/core/theme/theme';
import { ErrorBoundary } from '@/core/ui/error-boundary';
import { useAdBanner } from './ad-banner';

/** The banner's own space under a screen. It collapses if the ad fails. */
export function AdSlot(): ReactElement | null {
  const banner = useAdBanner();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const [hasFailed, setHasFailed] = useState(false);

  // A failed ad is tried again on the next visit.
  useFocusEffect(() => () => setHasFailed(false));

  if (hasFailed) return null;
  return (
    <ErrorBoundary fallback={null}>
      <View testID="ad-banner">
        <banner.View width={width} onLoadFailed={() => setHasFailed(true)} />
      </View>
    </ErrorBoundary>
  );
}
