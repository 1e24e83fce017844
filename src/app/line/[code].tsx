import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { NotFound } from '@/core/ui/not-found';
import { LineScreen } from '@/features/rail/presentation/line/line-screen';
import { useRail } from '@/features/rail/presentation/rail-context';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function LineRoute(): ReactElement {
  const code = String(useLocalSearchParams().code).trim().toUpperCase();
  const line = useRail().network().line(code);
  return line ? (
    <LineScreen line={line} />
  ) : (
    <NotFound message={strings.rail.noLine} />
  );
}
