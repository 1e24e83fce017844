import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { radius, space, themedStyles, useScheme } from '@/core/theme/theme';
import { ErrorBoundary } from '@/core/ui/error-boundary';
import { Text } from '@/core/ui/text';
import { useNearby } from '../nearby-context';
import { MapCanvas } from './map-canvas';
import type { MapCanvasProps } from './map-canvas-props';
import type { MapAttempts } from './use-map-attempts';

type CanvasProps = Pick<
  MapCanvasProps,
  'roads' | 'camera' | 'marks' | 'gestures'
>;

interface MapFrameProps extends CanvasProps {
  attempts: MapAttempts;
}

/** The map under its credit, filling its parent. It says when it has failed. */
export function MapFrame({ attempts, ...canvas }: MapFrameProps): ReactElement {
  const styles = useStyles();
  const { onlineMap, mapTilesUrl } = useNearby();
  const isOnlineMap = useStore(onlineMap.store, ({ value }) => value);
  const scheme = useScheme();
  const base = { scheme, tilesUrl: isOnlineMap ? mapTilesUrl : undefined };
  const { credit, failed } = strings.nearby.map;

  return (
    <View style={[StyleSheet.absoluteFill, !canvas.gestures && styles.inert]}>
      <ErrorBoundary
        key={attempts.count}
        fallback={<Crashed onShow={attempts.onFail} />}
      >
        <LazyCanvas
          {...canvas}
          base={base}
          onLoad={attempts.onLoad}
          onFail={attempts.onFail}
        />
      </ErrorBoundary>
      <View style={[styles.note, styles.inert]}>
        <Text size="small" maxFontSizeMultiplier={1} style={styles.noteText}>
          {attempts.hasFailed ? failed : credit}
        </Text>
      </View>
    </View>
  );
}

/** First uses the map's module inside the boundary, as loading it can throw. */
const LazyCanvas: typeof MapCanvas = (props) => <MapCanvas {...props} />;

function Crashed({ onShow }: { onShow(): void }): null {
  useEffect(onShow, [onShow]);
  return null;
}

const useStyles = themedStyles((colors) => ({
  inert: { pointerEvents: 'none' },
  note: {
    position: 'absolute',
    zIndex: 2,
    right: 0,
    bottom: 0,
    paddingLeft: space.s,
    paddingRight: space.m,
    borderTopLeftRadius: radius.chip,
    backgroundColor: colors.frost,
  },
  noteText: { fontSize: 10 },
}));
