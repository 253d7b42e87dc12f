import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../services/captureServices';
import { CameraPreview } from './CameraPreview';

/** The hook recreates its output whenever this array's identity changes. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation. ML Kit is not linked on iOS: see react-native.config.js. */
export function QrScanner({ onCodeScanned, ...previewProps }: QrScannerProps) {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const code = objects
        .filter(isScannedCode)
        .map(({ value }) => value)
        .find(Boolean);
      if (code) {
        onCodeScanned(code);
      }
    },
  });
  return <CameraPreview {...previewProps} output={output} />;
}
