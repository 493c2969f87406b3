import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '../../../theme/theme';
import type { PinMapProps } from './pinMap';

const KASHMIR_REGION = {
  latitude: 34.2,
  longitude: 74.94,
  latitudeDelta: 1.3,
  longitudeDelta: 1.5,
};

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
      initialRegion={KASHMIR_REGION}
      style={StyleSheet.absoluteFill}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          onPress={() => onSelect(pin.id)}
        >
          {pin.content}
        </Marker>
      ))}
    </MapView>
  );
}
