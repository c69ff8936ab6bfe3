import Constants from 'expo-constants';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { fitRegion, regionOf } from './geometry';
import MapLabel, { marksAt } from './MapLabel';
import useTheme from '../../hooks/common/useTheme';

/** Android's map crashes the app when it is mounted in a build with no key. */
export const hasGoogleMap = () => Boolean(Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]);

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * Google's map, which keeps everything in view until the user moves it. Merged marks come apart as they zoom in.
 * @param {{route?: object[], marks: import('./Sketch').Mark[], merge?: Function, area: object, onLoaded: Function}} props
 */
export default function GoogleMap({ route, marks, merge, area, onLoaded }) {
  const { dark, colors } = useTheme();
  // Once the user has moved the map, the region stays as it was. On iOS, clearing it would jump to 0°, 0°.
  const [held, hold] = useState(null);
  const [inView, setInView] = useState(null);
  const line = useMemo(() => route?.map(coordinateOf), [route]);
  const region = held ?? regionOf(route ?? marks, 1.5);

  function noteMove(movedTo, details) {
    setInView(movedTo);
    if (details?.isGesture) hold(region);
  }

  return (
    <MapView
      // Android reads the theme only when the map is made.
      key={String(dark)}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      region={region}
      onRegionChangeComplete={noteMove}
      onMapLoaded={onLoaded}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
    >
      {line && <Polyline coordinates={line} strokeColor={colors.accent} strokeWidth={4} />}
      {marksAt(fitRegion(inView ?? region, area).toPixel, marks, merge).map((mark) => (
        <Marker key={mark.id} coordinate={coordinateOf(mark)} accessibilityLabel={mark.name} onPress={mark.onPress}>
          <MapLabel mark={mark} pointer />
        </Marker>
      ))}
    </MapView>
  );
}
