import Constants from 'expo-constants';
import { useCallback, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type MapMarker } from 'react-native-maps';
import { useTheme } from '../../../theme/theme';
import {
  calculatePinRegion,
  PIN_SIZE,
  RedrawPinContext,
  type MapPin,
  type PinMapProps,
} from './pinMap';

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
        <PinMarker key={pin.id} pin={pin} onPress={() => onSelect(pin.id)} />
      ))}
    </MapView>
  );
}

function PinMarker({
  pin,
  onPress,
}: {
  pin: MapPin;
  onPress: () => void;
}): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  const redrawPin = useCallback(() => markerRef.current?.redraw(), []);
  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: pin.anchorY }}
      centerOffset={{ x: 0, y: (0.5 - pin.anchorY) * PIN_SIZE.height }}
      onPress={onPress}
    >
      <RedrawPinContext value={redrawPin}>{pin.content}</RedrawPinContext>
    </Marker>
  );
}
