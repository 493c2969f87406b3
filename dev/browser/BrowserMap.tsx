import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  calculatePinRegion,
  PIN_SIZE,
  type PinMapProps,
} from '../../src/services/device/map/pinMap';
import { useTheme } from '../../src/theme/theme';

// Schematic SVG paths in `longitude latitude` pairs, not survey data.
const VALLEY_PATH =
  'M74.15 34.5 Q74.4 34.6 74.68 34.44 Q74.8 34.3 74.92 34.16 Q75.02 33.95 75.28 33.78 Q75.38 33.52 75.1 33.54 Q74.75 33.64 74.6 33.92 Q74.45 34.12 74.3 34.18 Q74.08 34.34 74.15 34.5Z';
const RIVERS_PATH = [
  'M75.25 33.53 Q75.15 33.8 74.98 33.93 T74.8 34.08 T74.58 34.35 Q74.42 34.26 74.34 34.2 T73.8 34.15',
  'M75.45 34.25 Q75.28 34.34 75.12 34.25 T74.88 34.27 T74.69 34.19',
  'M75.45 34.1 Q75.3 34.06 75.28 33.92 T75.13 33.76',
  'M75.3 34.56 Q75 34.58 74.83 34.64 T74.4 34.76 T73.8 34.6',
].join(' ');
const LAKES = [
  { cx: 74.58, cy: 34.36, rx: 0.07, ry: 0.045 },
  { cx: 74.87, cy: 34.12, rx: 0.025, ry: 0.035 },
];
const CONTOUR_WIDTHS_DEGREES = [1.15, 0.8, 0.5, 0.22];
const PALETTES = {
  light: { ground: '#eef1e6', valley: '#b5dcae', water: '#9ccbe8' },
  dark: { ground: '#1a2623', valley: '#1f4d3a', water: '#2b5f7e' },
};

/** Places the pins by their coordinates on a sketch of the Kashmir valley. */
export function BrowserMap({ pins, onSelect }: PinMapProps): ReactNode {
  const palette = PALETTES[useTheme().scheme];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const region = calculatePinRegion(pins);
  const latitudeStretch = 1 / Math.cos((region.latitude * Math.PI) / 180);
  const scaleX = Math.min(
    width / region.longitudeDelta,
    height / region.latitudeDelta / latitudeStretch,
  );
  const scaleY = -scaleX * latitudeStretch;
  const offsetX = width / 2 - region.longitude * scaleX;
  const offsetY = height / 2 - region.latitude * scaleY;

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: palette.ground }]}
    >
      <svg aria-hidden width="100%" height="100%">
        <g
          transform={`translate(${offsetX} ${offsetY}) scale(${scaleX} ${scaleY})`}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {CONTOUR_WIDTHS_DEGREES.map((strokeWidth) => (
            <path
              key={strokeWidth}
              d={VALLEY_PATH}
              fill={palette.valley}
              stroke={palette.valley}
              strokeWidth={strokeWidth}
              opacity={0.2}
            />
          ))}
          <path d={VALLEY_PATH} fill={palette.valley} opacity={0.7} />
          <path
            d={RIVERS_PATH}
            fill="none"
            stroke={palette.water}
            strokeWidth={0.009}
          />
          {LAKES.map((lake) => (
            <ellipse key={lake.cx} {...lake} fill={palette.water} />
          ))}
        </g>
      </svg>
      {pins.map(({ id, label, lat, lon, anchorY, content }) => (
        <View
          key={id}
          style={[
            styles.pin,
            {
              left: offsetX + lon * scaleX - PIN_SIZE.maxWidth / 2,
              top: offsetY + lat * scaleY - anchorY * PIN_SIZE.height,
            },
          ]}
        >
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => onSelect(id)}
          >
            {content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE.maxWidth,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
