import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef } from 'react';
import { Linking } from 'react-native';

import { CORNER } from '../../constants/tokens';
import { NothingHere, Sheet } from '../common';

/** The camera in a sheet, until it has read one QR code. */
export default function QrScanner({ onScan, onClose }) {
  const [permission, askAgain] = useCameraPermissions({ request: true });
  const read = useRef(false);

  // The camera reports the same code many times a second.
  const scanOnce = ({ data }) => {
    if (!read.current) onScan(data);
    read.current = true;
  };

  return (
    <Sheet title="Scan the code" subtitle="An admin finds it under Manage." onClose={onClose}>
      {permission?.granted && (
        <CameraView
          aria-label="Camera"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={scanOnce}
          style={{ height: 320, borderRadius: CORNER.lg, overflow: 'hidden' }}
        />
      )}
      {permission?.granted === false && (
        <NothingHere
          icon="camera-outline"
          title="The camera is not allowed"
          message="Allow it to scan the code, or close this and type the address."
          action={
            permission.canAskAgain
              ? { label: 'Allow camera', onPress: askAgain }
              : { label: 'Open phone settings', onPress: () => Linking.openSettings() }
          }
        />
      )}
    </Sheet>
  );
}
