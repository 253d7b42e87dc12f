import { App } from '../../src/app/App';
import type { CaptureServices } from '../../src/core/services/captureServices';
import { createBrowserServices } from '../../web/createBrowserServices';
import { renderRoot } from '../../web/renderRoot';
import { createEmulatorSettings } from '../emulatorSettings';
import { CanvasSignaturePad } from './CanvasSignaturePad';
import { FakePhotoCamera } from './FakePhotoCamera';
import { FakeQrScanner } from './FakeQrScanner';
import { pickPhotos } from './photoFiles';
import { readPreviewOptions } from './previewOptions';
import { getSelectedSuite } from './selectedSuite';
import { TestLoginPicker } from './TestLoginPicker';

const { hasLoginPicker, isCameraGranted, hasCapture } = readPreviewOptions();

const capture: CaptureServices = {
  requestCameraPermission: async () => isCameraGranted,
  hasCameraPermission: () => isCameraGranted,
  pickPhotos,
  QrScanner: FakeQrScanner,
  PhotoCamera: FakePhotoCamera,
  SignaturePad: CanvasSignaturePad,
};

const services = {
  ...createBrowserServices(createEmulatorSettings(getSelectedSuite())),
  capture: hasCapture ? capture : null,
};

renderRoot(
  <>
    <App services={services} />
    {hasLoginPicker && <TestLoginPicker auth={services.firebase.auth} />}
  </>,
);
