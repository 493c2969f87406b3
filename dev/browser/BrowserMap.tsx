import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PinMapProps } from '../../src/services/device/map/pinMap';
import { useTheme } from '../../src/theme/theme';

function toPercent(value: number, values: number[]): `${number}%` {
  const min = Math.min(...values);
  return `${((value - min) / (Math.max(...values) - min)) * 100}%`;
}

/** Places the pins by their coordinates on a plain ground. */
export function BrowserMap({ pins, onSelect }: PinMapProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ flex: 1, padding: 60, backgroundColor: colors.primaryContainer }}
    >
      <View style={{ flex: 1 }}>
        {pins.map((pin) => (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.label}
            onPress={() => onSelect(pin.id)}
            style={{
              position: 'absolute',
              left: toPercent(
                pin.lon,
                pins.map(({ lon }) => lon),
              ),
              bottom: toPercent(
                pin.lat,
                pins.map(({ lat }) => lat),
              ),
            }}
          >
            {pin.content}
          </Pressable>
        ))}
      </View>
    </View>
  );
}
