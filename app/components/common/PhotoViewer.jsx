import { ZoomablePhoto } from './gestureViews';
import { ScreenOverlay } from './Overlay';

/** A photo over the whole screen. It zooms by pinch, double tap or, for gloves, a button. */
export default function PhotoViewer(props) {
  return (
    <ScreenOverlay onDismiss={props.onClose}>
      <ZoomablePhoto {...props} />
    </ScreenOverlay>
  );
}
