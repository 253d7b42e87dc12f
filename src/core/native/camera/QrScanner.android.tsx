import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../services/captureServices';
import { CameraPreview } from './CameraPreview';

/** The hook recreates its output whenever this array's identity changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with ML Kit's bundled model, which needs no connection. */
export function QrScanner({ onCodeScanned, ...previewProps }: QrScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const code = barcodes.map(({ rawValue }) => rawValue).find(Boolean);
      if (code) {
        onCodeScanned(code);
      }
    },
    // The error concerns one frame; scanning continues with the next.
    onError: error => console.warn('Scanning a camera frame failed', error),
  });
  return <CameraPreview {...previewProps} output={output} />;
}
