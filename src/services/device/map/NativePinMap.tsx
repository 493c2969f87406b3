import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '../../../theme/theme';
import { calculatePinRegion, PIN_SIZE, type PinMapProps } from './pinMap';

/** On Android, mounting a map without a Google Maps key crashes the app. */
export const isMapAvailable =
  Platform.OS === 'ios' ||
  Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export function NativePinMap({ pins, onSelect }: PinMapProps): ReactNode {
  const { scheme } = useTheme();
  return (
    // Android reads userInterfaceStyle only at creation, so the key remounts the map.
    <MapView
      key={scheme}
      userInterfaceStyle={scheme}
      initialRegion={calculatePinRegion(pins)}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      // A pin's anchor assumes that north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
          anchor={{ x: 0.5, y: pin.anchorY }}
          centerOffset={{ x: 0, y: (0.5 - pin.anchorY) * PIN_SIZE.height }}
          onPress={() => onSelect(pin.id)}
        >
          {pin.content}
        </Marker>
      ))}
    </MapView>
  );
}
