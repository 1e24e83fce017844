import type { FeatureCollection } from 'geojson';
import type { Coordinates } from '@/core/geo';
import type { MapTap } from '../../domain/pin-at';
import type { BaseMap } from './map-style';

export const ZOOM_RANGE = { minZoom: 9, maxZoom: 18 };

/** What the phone's and the web's map adapters both take. */
export interface MapCanvasProps {
  base: BaseMap;
  markers: FeatureCollection;
  center: Coordinates;
  zoom: number;
  /** Whether the user can pan and zoom. Taps are reported either way. */
  isMovable: boolean;
  onTap(tap: MapTap): void;
  onFail(): void;
}
