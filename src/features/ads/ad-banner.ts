import type { ComponentType } from 'react';
import { createServiceContext } from '@/core/service-context';

export interface AdBannerProps {
  /** The width to adapt to. The banner chooses its own height. */
  width: number;
  onLoadFailed(): void;
}

/** What an ad network's adapter provides. It is told nothing about the user. */
export interface AdBanner {
  View: ComponentType<AdBannerProps>;
}

export const [AdsContext, useAdBanner] = createServiceContext<AdBanner>('Ads');
