import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import GoogleMap, { hasGoogleMap } from './GoogleMap';
import { CORNER } from '../../constants/tokens';
import useTheme from '../../hooks/common/useTheme';

/**
 * Shows `draw({width, height})` until Google's map, if the build has one, has loaded its tiles underneath. With no key
 * or no signal that never happens, so the drawing simply stays. `map` holds GoogleMap's props.
 */
export default function MapFrame({ height, draw, map }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(320);
  const [tilesLoaded, setTilesLoaded] = useState(false);
  // A screen behind another is laid out at no width on the web.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <View onLayout={measure} style={[styles.frame, { height, borderColor: colors.border }]}>
      {hasGoogleMap() && (
        <View aria-hidden={!tilesLoaded} style={StyleSheet.absoluteFill}>
          <GoogleMap {...map} area={{ width, height }} onLoaded={() => setTilesLoaded(true)} />
        </View>
      )}
      {!tilesLoaded && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>{draw({ width, height })}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: CORNER.lg, borderWidth: 1 },
});
