import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { strings } from '@/core/strings';
import { themedStyles } from '@/core/theme/theme';
import { Text } from '@/core/ui/text';
import type { AdBanner, AdBannerProps } from './ad-banner';

/** A phone's standard banner is 50 pt high, and a wider window's is 60. */
const heightFor = (width: number): number => (width < 468 ? 50 : 60);

export interface LocalAdBanner extends AdBanner {
  /** Set it to make the banner report a failed load. */
  isFailing: StoreApi<boolean>;
}

/** A fixed placeholder, which contacts nobody. */
export function createLocalAdBanner(): LocalAdBanner {
  const isFailing = createStore(() => false);

  function Placeholder({ width, onLoadFailed }: AdBannerProps): ReactElement {
    const hasFailed = useStore(isFailing);
    useEffect(() => {
      if (hasFailed) onLoadFailed();
    }, [hasFailed, onLoadFailed]);

    return (
      <View style={[useStyles().banner, { height: heightFor(width) }]}>
        <Text size="caption" color="secondary">
          {strings.advertisement}
        </Text>
      </View>
    );
  }

  return { View: Placeholder, isFailing };
}

const useStyles = themedStyles((colors) => ({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
}));
