import { createElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { phoneState } from '../phoneState';

/** Whether the user allows the camera, and the text of the QR code that it is pointed at. */
export const lens = () => phoneState('lens', () => ({ allowed: true, facing: null }));

export function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const [ask] = useState(() => async () => setPermission({ granted: lens().allowed, canAskAgain: lens().allowed }));
  useEffect(() => void Promise.resolve().then(ask), [ask]);
  return [permission, ask];
}

/** Like the real one, it reports a code in view again and again. */
export function CameraView({ onBarcodeScanned, barcodeScannerSettings, ...props }) {
  useEffect(() => {
    const report = () => lens().facing && onBarcodeScanned({ type: 'qr', data: lens().facing });
    const timer = setInterval(() => [report(), report()], 50);
    return () => clearInterval(timer);
  }, [onBarcodeScanned]);
  return createElement(View, props);
}
