import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseServiceNo } from '@/features/bus-routes/domain/leg';
import { RouteScreen } from '@/features/bus-routes/presentation/route-screen';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

export default function BusRoute(): ReactElement {
  const { service, stop, to } = useLocalSearchParams();
  return (
    <RouteScreen
      serviceNo={parseServiceNo(String(service))}
      typedStop={stop ? String(stop) : undefined}
      to={to ? String(to) : undefined}
      onTurnRound={(request) => router.setParams({ ...request })}
    />
  );
}
