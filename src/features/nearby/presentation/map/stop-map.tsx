import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Coordinates } from '@/core/geo';
import { strings } from '@/core/strings';
import {
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
  useScheme,
} from '@/core/theme/theme';
import { ErrorBoundary } from '@/core/ui/error-boundary';
import { Text } from '@/core/ui/text';
import type { BusStop } from '@/features/bus/domain/bus-stop';
import { pinAt } from '../../domain/pin-at';
import { useNearby } from '../nearby-context';
import { MapCanvas } from './map-canvas';
import { markers } from './map-style';
import { useIsMapDue } from './use-is-map-due';

/**
 * The preview's zoom fits 500 m in 180 pt. Its pins are easy to miss on
 * purpose, since a tap beside them opens the full map.
 */
const VIEWS = {
  preview: { zoom: 13.8, isMovable: false, pinReach: 12 },
  full: { zoom: 15, isMovable: true, pinReach: TOUCH_TARGET / 2 },
};

export interface MapContent {
  position: Coordinates;
  pins: BusStop[];
}

interface StopMapProps extends MapContent {
  view: keyof typeof VIEWS;
  /** Gives the stop whose pin was tapped, if any. */
  onTap(stop: BusStop | undefined): void;
}

/** The user's dot and the stops' pins. If it fails, it says so and no more. */
export function StopMap({
  position,
  pins,
  view,
  onTap,
}: StopMapProps): ReactElement {
  const styles = useStyles();
  const { onlineMap, mapTilesUrl } = useNearby();
  const isOnlineMap = useStore(onlineMap.store, ({ value }) => value);
  const scheme = useScheme();
  const [hasFailed, setHasFailed] = useState(false);
  const onFail = useCallback(() => setHasFailed(true), []);
  const isDue = useIsMapDue();
  const { pinReach, ...camera } = VIEWS[view];

  const base = useMemo(
    () => ({ scheme, tilesUrl: isOnlineMap ? mapTilesUrl : undefined }),
    [scheme, isOnlineMap, mapTilesUrl],
  );
  const points = useMemo(() => markers(position, pins), [position, pins]);
  const failed = <Text color="secondary">{strings.nearby.map.failed}</Text>;

  return (
    <View testID={`map-${view}`} style={styles.frame}>
      {hasFailed && failed}
      {isDue && !hasFailed && (
        <ErrorBoundary fallback={failed}>
          <View style={StyleSheet.absoluteFill}>
            <LazyCanvas
              {...camera}
              base={base}
              markers={points}
              center={position}
              onTap={(tap) => onTap(pinAt(pins, tap, pinReach))}
              onFail={onFail}
            />
          </View>
        </ErrorBoundary>
      )}
      <Text size="small" maxFontSizeMultiplier={1.2} style={styles.credit}>
        {strings.nearby.map.credit}
      </Text>
    </View>
  );
}

/** First uses the map's module inside the boundary, as loading it can throw. */
const LazyCanvas: typeof MapCanvas = (props) => <MapCanvas {...props} />;

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: space.s,
    paddingRight: space.m,
    paddingVertical: 2,
    borderTopLeftRadius: radius.chip,
    backgroundColor: colors.frost,
  },
}));
