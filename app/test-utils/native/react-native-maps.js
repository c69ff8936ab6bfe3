import Constants from 'expo-constants';
import { createElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { network } from '../phoneState';

export const PROVIDER_GOOGLE = 'google';

/**
 * Like the real map, it crashes on Android with no key, and reports its tiles only if the network brings them.
 * Android's keeps the theme that it was mounted with.
 */
export default function MapView({ onMapLoaded, userInterfaceStyle, ...props }) {
  if (Platform.OS === 'android' && !Constants.expoConfig.extra.googleMaps?.android)
    throw new Error('API key not found');
  const loadTiles = useEffectEvent(() => network().online && onMapLoaded?.());
  useEffect(() => void loadTiles(), []);
  const [firstStyle] = useState(userInterfaceStyle);
  const theme = Platform.OS === 'android' ? firstStyle : userInterfaceStyle;
  return createElement(View, { testID: 'google-map', theme, ...props });
}

export const Marker = (props) => createElement(Pressable, { role: 'button', ...props });
export const Polyline = (props) => createElement(View, { testID: 'google-line', ...props });
