import { useState } from 'react';
import QRCode from 'react-native-qrcode-svg';
import type { QrScannerProps } from '../../src/core/services/captureServices';

/** Keeps any input within the capacity of a QR code. */
const MAX_CODE_LENGTH = 500;

export function FakeQrScanner({ isActive, isTorchOn, onCodeScanned }: QrScannerProps) {
  const [scannedCode, setScannedCode] = useState<string | null>(null);

  function simulateScan(formData: FormData): void {
    const code = String(formData.get('code'));
    setScannedCode(code);
    onCodeScanned(code);
  }

  return (
    <div className="camera-preview" data-torch={isTorchOn}>
      {scannedCode !== null && (
        <div className="scanned-label" aria-hidden>
          <QRCode value={scannedCode} size={104} />
        </div>
      )}
      <form className="scan-control" action={simulateScan}>
        <input
          name="code"
          aria-label="Simulated code"
          placeholder="Code"
          autoComplete="off"
          maxLength={MAX_CODE_LENGTH}
          required
        />
        <button disabled={!isActive}>Simulate scan</button>
      </form>
    </div>
  );
}
