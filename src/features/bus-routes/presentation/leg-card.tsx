import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '@/core/core-context';
import { formatServiceMinute } from '@/core/service-day';
import { strings } from '@/core/strings';
import { space } from '@/core/theme/theme';
import { Card } from '@/core/ui/card';
import { Row } from '@/core/ui/row';
import { Text } from '@/core/ui/text';
import type { Hours } from '@/features/bus/domain/service-hours';
import { LiveServiceRow } from '@/features/bus/presentation/live-service-row';
import { useWatchBoard } from '@/features/bus/presentation/use-watch';
import type { Leg } from '../domain/leg';
import { todaysHours, type TodaysHours } from '../domain/todays-hours';
import { useStopName } from './use-stop-name';

const text = strings.routes.page;

/** Today's hours where the leg starts, and the live times if the rider is there. */
export function LegCard({ leg }: { leg: Leg }): ReactElement {
  const nameOf = useStopName();
  const { route, position } = leg;
  const code = route.stopCodes[position ?? 0] ?? '';
  const hours = route.hoursAt(position ?? 0);

  if (position === null) {
    return <StopCard title={text.from(nameOf(code))} hours={hours} />;
  }
  // The last row's hours are arrivals, and the live times are of buses leaving.
  if (position === route.stopCodes.length - 1) {
    return (
      <StopCard title={text.at(nameOf(code))}>
        <Text color="secondary">{text.endsHere}</Text>
      </StopCard>
    );
  }
  return (
    <LiveCard
      code={code}
      serviceNo={route.serviceNo}
      to={route.destinationCode}
      hours={hours}
    />
  );
}

interface LiveCardProps {
  code: string;
  serviceNo: string;
  to?: string;
  hours?: Hours;
}

/** A service's live times at a stop, which need no routes. */
export function LiveCard({
  code,
  serviceNo,
  to,
  hours,
}: LiveCardProps): ReactElement {
  const nameOf = useStopName();
  useWatchBoard(code);
  return (
    <StopCard title={text.at(nameOf(code))} hours={hours}>
      <LiveServiceRow code={code} serviceNo={serviceNo} destinationCode={to} />
    </StopCard>
  );
}

interface StopCardProps {
  title: string;
  hours?: Hours;
  children?: ReactNode;
}

function StopCard({ title, hours, children }: StopCardProps): ReactElement {
  const today = useNow((now) => hours && todaysHours(hours, now));
  const note = today?.isHoliday
    ? text.holiday
    : today?.areHolidaysKnown === false && strings.routes.holidaysUnknown;
  return (
    <Card style={styles.card}>
      <Row wrap gap={0} style={styles.heading}>
        <Text size="headline" bold style={styles.title}>
          {title}
        </Text>
        {today && (
          <Text testID="route-hours" size="caption" color="secondary">
            {describeSpan(today.span)}
          </Text>
        )}
      </Row>
      {note ? (
        <Text size="caption" color="secondary">
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

function describeSpan(span: TodaysHours['span']): string {
  if (span === null) return text.noBusToday;
  if (span === 'unknown') return text.hoursUnknown;
  return text.today(
    formatServiceMinute(span.first),
    formatServiceMinute(span.last),
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.s },
  heading: { justifyContent: 'space-between' },
  title: { marginRight: space.s },
});
