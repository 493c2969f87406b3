import { createContext, type ReactNode } from 'react';
import type { Region } from 'react-native-maps';

/** The size of every pin's `content`. */
export const PIN_SIZE = { height: 60, maxWidth: 104 };

// Room around the outermost coordinates, for the pins drawn at them.
const REGION_MARGIN_DEGREES = 0.24;

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  /** The part of `content` that is on the coordinates: its top, centre or bottom. */
  anchorY: 0 | 0.5 | 1;
  content: ReactNode;
}

/**
 * Android shows a pin as a bitmap that it updates only after a layout, so a pin's
 * `content` calls this function when its colours or its image change.
 */
export const RedrawPinContext = createContext((): void => {});

export interface PinMapProps {
  pins: MapPin[];
  onSelect: (pinId: string) => void;
}

/** The smallest region that shows all of `pins`, which must not be empty. */
export function calculatePinRegion(pins: Coordinates[]): Region {
  const latitudes = pins.map(({ lat }) => lat);
  const longitudes = pins.map(({ lon }) => lon);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south + 2 * REGION_MARGIN_DEGREES,
    longitudeDelta: east - west + 2 * REGION_MARGIN_DEGREES,
  };
}
