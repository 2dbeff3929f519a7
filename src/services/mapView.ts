import type { ComponentType, ReactNode, Ref } from 'react';
import type { Viewport } from '../../domain/map/types';
import type { Coordinates } from '../../domain/shared/coordinates';

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` looks different: native maps rasterize it once. */
  key: string;
  /** Centred on the coordinates. */
  content: ReactNode;
  zIndex: number;
  accessibilityLabel: string;
  onPress: () => void;
}

export interface MapViewHandle {
  /** Fits `viewport` between the insets, then calls `onViewportChange`. */
  showViewport: (viewport: Viewport) => void;
}

export const NO_MAP_INSETS = { top: 0, bottom: 0 };

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialViewport: Viewport;
  /** The heights that controls cover. Every viewport is the area between them. */
  insets: { top: number; bottom: number };
  markers: readonly MapMarker[];
  /** Draws the location dot unless null. */
  userPosition: Coordinates | null;
  /** Called after the first layout and whenever a movement ends. */
  onViewportChange: (viewport: Viewport) => void;
  onTileError?: () => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
