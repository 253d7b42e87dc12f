import { render } from '@testing-library/react-native';
import { useObjectOutput, type ScannedCode } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import { QrScanner as AndroidQrScanner } from './QrScanner.android';
import { QrScanner as IosQrScanner } from './QrScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

type FrameValues = (string | undefined)[];

function emitAndroidFrame(values: FrameValues): void {
  const barcodes = values.map(rawValue => ({ rawValue }) as Barcode);
  jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0].onBarcodeScanned(barcodes);
}

function emitIosFrame(values: FrameValues): void {
  const objects = values.map(value => ({ value }) as ScannedCode);
  jest.mocked(useObjectOutput).mock.lastCall?.[0].onObjectsScanned?.(objects);
}

describe.each([
  { platform: 'Android', QrScanner: AndroidQrScanner, emitFrame: emitAndroidFrame },
  { platform: 'iOS', QrScanner: IosQrScanner, emitFrame: emitIosFrame },
])('on $platform', ({ QrScanner, emitFrame }) => {
  function scanFrame(values: FrameValues): string[] {
    const codes: string[] = [];
    render(
      <QrScanner
        isActive
        isTorchOn={false}
        onUnavailable={jest.fn()}
        onCodeScanned={code => codes.push(code)}
      />,
    );
    emitFrame(values);
    return codes;
  }

  it('reports the first readable code of a frame', () => {
    expect(scanFrame([undefined, 'M-00417', 'M-00418'])).toEqual(['M-00417']);
  });

  it('ignores a frame without a code', () => {
    expect(scanFrame([])).toEqual([]);
  });
});
