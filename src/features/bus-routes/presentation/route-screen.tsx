import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement, ReactNode } from 'react';
import { useReportFirstTimes } from '@/core/core-context';
import { strings } from '@/core/strings';
import { dotted } from '@/core/strings/format';
import { Callout } from '@/core/ui/callout';
import { IconButton } from '@/core/ui/icon-button';
import { NotFound } from '@/core/ui/not-found';
import { SampleTag } from '@/core/ui/sample-tag';
import { Screen } from '@/core/ui/screen';
import { ScrollPage } from '@/core/ui/scroll-page';
import { TitleSlab } from '@/core/ui/title-slab';
import { parseStopCode } from '@/features/bus/domain/bus-stop';
import { useBus } from '@/features/bus/presentation/bus-context';
import { useRouteGuide } from '@/features/bus/presentation/routes-context';
import { findLeg, otherDirection, type LegRequest } from '../domain/leg';
import { LegCard, LiveCard } from './leg-card';
import { RouteStops } from './route-stops';
import { RoutesStatus } from './routes-status';
import { useStopName } from './use-stop-name';

const text = strings.routes.page;

interface RouteScreenProps {
  serviceNo: string;
  /** The link's stop, which may be no stop code at all. */
  typedStop?: string;
  to?: string;
  onTurnRound(request: LegRequest): void;
}

/** A service's stops, from the rider's own if the link names it. */
export function RouteScreen({
  serviceNo,
  typedStop,
  to,
  onTurnRound,
}: RouteScreenProps): ReactElement {
  const { isSample } = useBus();
  const guide = useRouteGuide();
  const nameOf = useStopName();
  // This page is made of the routes, so they must not wait for it.
  useReportFirstTimes(true);
  const stop = parseStopCode(typedStop ?? '') ?? undefined;

  if (!guide) {
    return (
      <RoutePage serviceNo={serviceNo}>
        <ScrollPage>
          {stop && <LiveCard code={stop} serviceNo={serviceNo} to={to} />}
          <RoutesStatus />
        </ScrollPage>
      </RoutePage>
    );
  }

  const leg = findLeg(guide.routesOf(serviceNo), { stop, to });
  if (!leg) {
    const explain = isSample ? text.notInSample : text.notListed;
    return <NotFound message={explain(serviceNo)} />;
  }

  const { route, position } = leg;
  const other = otherDirection(guide, leg);
  return (
    <RoutePage
      serviceNo={route.serviceNo}
      subtitle={dotted(
        strings.routes.bound(route.boundAt(position ?? 0)),
        strings.bus.operator(route.operator),
      )}
      action={
        other && (
          <IconButton
            glyph={ArrowLeftRight}
            label={text.otherDirection}
            testID="other-direction"
            onPress={() => onTurnRound(other)}
          />
        )
      }
    >
      <RouteStops key={`${route.destinationCode} ${position}`} leg={leg}>
        {typedStop && position === null ? (
          <Callout
            title={
              stop
                ? text.notOnRoute(route.serviceNo, nameOf(stop))
                : strings.bus.badCode
            }
            detail={text.wholeRoute}
          />
        ) : null}
        <LegCard leg={leg} />
      </RouteStops>
    </RoutePage>
  );
}

interface RoutePageProps {
  serviceNo: string;
  subtitle?: string;
  action?: ReactNode;
  children: ReactNode;
}

function RoutePage({
  serviceNo,
  subtitle,
  action,
  children,
}: RoutePageProps): ReactElement {
  const { isSample } = useBus();
  return (
    <Screen>
      <TitleSlab title={text.title(serviceNo)} subtitle={subtitle} hasBack>
        {action}
      </TitleSlab>
      {isSample && <SampleTag detail={strings.sample.times} />}
      {children}
    </Screen>
  );
}
