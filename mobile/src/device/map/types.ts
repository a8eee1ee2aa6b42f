import type { Bounds, Point } from '@kvadrat/core/geo';

export interface MapMarker extends Point {
  id: string;
  /** What a screen reader says. */
  label: string;
  /** Shown in a pill, such as a price. Without it the marker is a pin. */
  text?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapView {
  centre: Point;
  /** About how much ground fits from top to bottom. */
  spanMetres: number;
}

export interface PropertyMapProps {
  label: string;
  /** The map moves here whenever these values change; in between, the user moves it. */
  view: MapView;
  markers?: MapMarker[];
  /** A shaded circle, for a place that is shown only roughly. */
  area?: { centre: Point; radiusMetres: number };
  /** A still map does not catch the scrolling of the page around it. */
  isStill?: boolean;
  onPress?: (spot: Point) => void;
  onMoved?: (bounds: Bounds) => void;
  /** The web only: the operator's tiles, or else the names to draw on the country's outline. */
  tiles?: { url: string; credit: string } | null;
  names?: (Point & { name: string; isMajor: boolean })[];
}
