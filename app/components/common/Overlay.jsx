import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, useCallback, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import useDismissKey from '../../hooks/common/useDismissKey';

const PlaceContext = createContext(null);

function Layer({ covered, style = StyleSheet.absoluteFill, children }) {
  return (
    <View aria-hidden={covered} inert={covered} collapsable={false} style={style}>
      {children}
    </View>
  );
}

/**
 * Draws overlays above the app, the newest on top, and hides what they cover from screen readers and the Tab key.
 * They are views and not native modals, because iOS won't show a question above a sheet that is a modal.
 */
export function OverlayHost({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  const place = useCallback((id, layer) => {
    setLayers((before) => {
      const after = new Map(before);
      if (layer) after.set(id, layer);
      else after.delete(id);
      return after;
    });
  }, []);

  const stack = [...layers];
  useDismissKey(stack.length > 0, () => stack.at(-1)[1].onDismiss());

  return (
    <PlaceContext value={place}>
      <Layer covered={stack.length > 0} style={{ flex: 1 }}>
        {children}
      </Layer>
      {stack.map(([id, layer], index) => (
        <Layer key={id} covered={index < stack.length - 1}>
          {layer.node}
        </Layer>
      ))}
    </PlaceContext>
  );
}

/** Shows its children over the whole app while it is mounted. `onDismiss` answers Android's back button and Escape. */
export default function Overlay({ onDismiss, children }) {
  const place = use(PlaceContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const id = useId();

  // A layout effect, so that an input inside gets its new value in the same event and keeps its cursor.
  useLayoutEffect(() => {
    const node = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    place(id, { node, onDismiss });
  }, [place, id, navigation, route, children, onDismiss]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => place(id, null);
  }, [place, id]);

  return null;
}

/** An Overlay that belongs to a screen. It steps aside while another covers that screen, as a tapped alert's does. */
export function ScreenOverlay(props) {
  return useIsFocused() && <Overlay {...props} />;
}
