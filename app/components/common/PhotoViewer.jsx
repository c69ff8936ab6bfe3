import { Image } from 'expo-image';

import { ZoomablePhoto } from './gestureViews';
import { ScreenOverlay } from './Overlay';
import usePhotoSource from '../../hooks/common/usePhotoSource';

/** A photo over the whole screen. It zooms by pinch, double tap or, for gloves, a button. */
export default function PhotoViewer({ photo, ...props }) {
  const source = usePhotoSource(photo);
  return (
    <ScreenOverlay onDismiss={props.onClose}>
      <ZoomablePhoto {...props}>
        <Image
          source={source}
          contentFit="contain"
          accessibilityLabel={props.label}
          draggable={false}
          style={{ flex: 1 }}
        />
      </ZoomablePhoto>
    </ScreenOverlay>
  );
}
