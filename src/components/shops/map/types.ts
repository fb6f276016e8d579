import type { Bounds } from '@tea/core/places/clusterPins';
import type { Point } from '@tea/core/places/distance';

export type MapPin = Point & {
  key: string;
  label: string;
  /** How many places it stands for. */
  count: number;
  /** Without it, a press zooms in on the pin. */
  onPress?: () => void;
};

/** A map opens on the whole country and is never told where the user is: tiles would give it away. */
export type MapProps = {
  pins: MapPin[];
  onViewChange?: (view: Bounds) => void;
  onPick?: (point: Point) => void;
};

/** Only browsers need `tiles`: a phone's map brings its own. */
export type CanvasProps = MapProps & { tiles?: { url: string; attribution: string } | null };
