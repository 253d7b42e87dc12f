import { act } from '@testing-library/react-native';
import { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';
import type {
  CaptureServices,
  PhotoCameraProps,
  QrScannerProps,
  Signature,
} from '../../src/core/services/captureServices';
import { createJpegBase64 } from './fakeImages';
import type { FakeLocalFileStore } from './fakeLocalFileStore';
import { createFakeSignaturePad } from './fakeSignaturePad';

/** Present while a scanner is active; await it before `scanCode`. */
export const ACTIVE_SCANNER_TEST_ID = 'active-qr-scanner';

export interface FakeCaptureServices extends CaptureServices {
  /** The permission is granted by default. */
  setCameraPermission(isGranted: boolean): void;
  scanCode(code: string): void;
  /** Reports a camera failure from the active scanner. */
  failScanner(): void;
  /** Sets how many photos the next `pickPhotos` selects. Without this call, it cancels. */
  queueLibraryPhotos(photoCount: number): void;
  /** The next `pickPhotos` never settles, as when the process ends behind the picker. */
  suspendPhotoPicker(): void;
  drawSignature(accessibilityLabel: string, strokes?: Signature['strokes']): void;
}

export function createFakeCaptureServices(localFiles: FakeLocalFileStore): FakeCaptureServices {
  const activeScanners = new Set<QrScannerProps>();
  const queuedPhotoCounts: Promise<number>[] = [];
  let isCameraGranted = true;

  function createPhoto(): string {
    return localFiles.addTemporaryFile(createJpegBase64());
  }

  function getActiveScanner(): QrScannerProps {
    if (activeScanners.size !== 1) {
      throw new Error(`Expected 1 active QrScanner, found ${activeScanners.size}`);
    }
    return [...activeScanners][0];
  }

  function QrScanner(props: QrScannerProps) {
    useLayoutEffect(() => {
      if (props.isActive) {
        activeScanners.add(props);
      }
      return () => void activeScanners.delete(props);
    }, [props]);
    return props.isActive ? <View testID={ACTIVE_SCANNER_TEST_ID} /> : null;
  }

  function PhotoCamera({ ref }: PhotoCameraProps) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => createPhoto() }));
    return null;
  }

  return {
    ...createFakeSignaturePad(),
    QrScanner,
    PhotoCamera,
    requestCameraPermission: async () => isCameraGranted,
    hasCameraPermission: () => isCameraGranted,
    async pickPhotos(maxCount) {
      const photoCount = (await queuedPhotoCounts.shift()) ?? 0;
      return Array.from({ length: Math.min(photoCount, maxCount) }, createPhoto);
    },
    setCameraPermission(isGranted) {
      isCameraGranted = isGranted;
    },
    scanCode(code) {
      act(() => void getActiveScanner().onCodeScanned(code));
    },
    failScanner() {
      act(() => void getActiveScanner().onUnavailable());
    },
    queueLibraryPhotos(photoCount) {
      queuedPhotoCounts.push(Promise.resolve(photoCount));
    },
    suspendPhotoPicker() {
      queuedPhotoCounts.push(new Promise(() => {}));
    },
  };
}
