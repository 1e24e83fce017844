import type { NativeIntent } from 'expo-router';
import { launch } from '@/shell/launch';
import { runningApp } from '@/shell/running-app';

/** The router asks this where to open, at launch and for each later link. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({
  path,
  initial,
}) => (initial ? launch(runningApp(), path) : path);
