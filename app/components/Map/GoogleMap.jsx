import Constants from 'expo-constants';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { regionOf } from './geometry';
import MapLabel from './MapLabel';
import useTheme from '../../hooks/common/useTheme';

/** Android's map crashes the app when it is mounted in a build with no key. */
export const hasGoogleMap = () => Boolean(Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]);

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * Google's map, which keeps everything in view until the user moves it.
 * @param {{route?: object[], marks: import('./Sketch').Mark[], onLoaded: Function}} props
 */
export default function GoogleMap({ route, marks, onLoaded }) {
  const { dark, colors } = useTheme();
  // Once the user has moved the map, the region stays as it was. On iOS, clearing it would jump to 0°, 0°.
  const [held, hold] = useState(null);
  const line = useMemo(() => route?.map(coordinateOf), [route]);
  const region = held ?? regionOf(route ?? marks, 1.5);

  return (
    <MapView
      // Android reads the theme only when the map is made.
      key={String(dark)}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      region={region}
      onRegionChangeComplete={(_, details) => details?.isGesture && hold(region)}
      onMapLoaded={onLoaded}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
    >
      {line && <Polyline coordinates={line} strokeColor={colors.accent} strokeWidth={4} />}
      {marks.map((mark) => (
        <Marker key={mark.id} coordinate={coordinateOf(mark)} accessibilityLabel={mark.name} onPress={mark.onPress}>
          <MapLabel mark={mark} pointer />
        </Marker>
      ))}
    </MapView>
  );
}
