import type { ReactElement } from 'react';
import type { Coordinates } from '@/core/geo';
import type { RoadSegment } from '@/features/bus/domain/route-guide';
import type { Camera, Point } from '../../domain/map/viewport';
import type { BaseMap } from './map-style';

export const ZOOM_RANGE = { minZoom: 9, maxZoom: 18 };

/** A view that moves with the map. */
export interface MapMark {
  key: string;
  at: Coordinates;
  /** From `at` to the middle of the view. */
  offset: Point;
  view: ReactElement;
}

/** What lets the user pan, zoom and tap a map. */
export interface MapGestures {
  /** The user has moved the map, and it has come to rest. */
  onMoved(camera: Camera): void;
  /** A tap on the map or on a mark. */
  onTap(place: Coordinates): void;
}

/** What the phone's and the web's map adapters both take. */
export interface MapCanvasProps {
  base: BaseMap;
  roads: readonly RoadSegment[];
  /** The map jumps here whenever this changes. Without it, it stays put. */
  camera: Camera | undefined;
  marks?: readonly MapMark[];
  gestures?: MapGestures;
  onLoad(): void;
  onFail(): void;
}
