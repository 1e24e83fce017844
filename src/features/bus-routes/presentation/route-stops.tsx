import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStop } from '@/core/links';
import { strings } from '@/core/strings';
import { dotted, spoken } from '@/core/strings/format';
import { space, usePalette } from '@/core/theme/theme';
import { List } from '@/core/ui/list';
import { Text } from '@/core/ui/text';
import { TimelineRow } from '@/core/ui/timeline';
import { Touchable } from '@/core/ui/touchable';
import { useStopsByCode } from '@/features/bus/presentation/bus-context';
import type { Leg } from '../domain/leg';

const text = strings.routes.page;

interface RouteStopsProps {
  leg: Leg;
  /** Scrolls with the stops, above them. */
  children: ReactNode;
}

/** A leg's stops on a timeline, with those already passed folded away. */
export function RouteStops({ leg, children }: RouteStopsProps): ReactElement {
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { stopCodes } = leg.route;
  const earlierCount = leg.position ?? 0;
  const first = showsEarlier ? 0 : earlierCount;
  const stops = stopCodes.slice(first).map((code, index) => ({
    code,
    position: first + index,
    ahead: leg.position === null ? null : first + index - leg.position,
    isFirst: index === 0,
    isLast: first + index === stopCodes.length - 1,
  }));

  return (
    <List
      testID="route-stops"
      data={stops}
      keyExtractor={({ position }) => String(position)}
      renderItem={({ item }) => <RouteStop {...item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {earlierCount > 0 && (
            <Touchable
              testID="earlier-stops"
              aria-expanded={showsEarlier}
              onPress={() => setShowsEarlier(!showsEarlier)}
              style={styles.fold}
            >
              <Text color="blue">
                {showsEarlier
                  ? text.hideEarlierStops
                  : text.earlierStops(earlierCount)}
              </Text>
            </Touchable>
          )}
        </View>
      }
    />
  );
}

interface RouteStopProps {
  code: string;
  /** How many stops past the rider's own; `null` when there is no such stop. */
  ahead: number | null;
  isFirst: boolean;
  isLast: boolean;
}

function describeAhead(ahead: number | null): string | null {
  if (ahead === null || ahead < 0) return null;
  return ahead === 0 ? text.here : strings.routes.stopCount(ahead);
}

function RouteStop({
  code,
  ahead,
  isFirst,
  isLast,
}: RouteStopProps): ReactElement {
  const palette = usePalette();
  const stop = useStopsByCode()?.get(code);
  const name = stop?.description ?? strings.bus.stop(code);
  const distance = describeAhead(ahead);
  const isPassed = ahead !== null && ahead < 0;
  return (
    <TimelineRow
      testID={`route-stop-${code}`}
      aria-label={spoken(name, stop?.code, stop?.roadName, distance)}
      onPress={() => openStop(code)}
      colour={isPassed ? palette.secondary : palette.green}
      isMarked={ahead === 0}
      isFirst={isFirst}
      isLast={isLast}
    >
      <View style={styles.names}>
        <Text bold color={isPassed ? 'secondary' : 'text'}>
          {name}
        </Text>
        {stop && (
          <Text size="caption" color="secondary">
            {dotted(code, stop.roadName)}
          </Text>
        )}
      </View>
      {distance && (
        <Text size="caption" color="green" maxFontSizeMultiplier={1.4}>
          {distance}
        </Text>
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.xs },
  fold: { alignSelf: 'flex-start', justifyContent: 'center' },
  names: { flex: 1 },
});
