import { VisionCamera } from 'react-native-vision-camera';
import { nativeCaptureServices } from './nativeCaptureServices';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-signature-canvas', () => () => null);

it.each([
  { status: 'authorized', isPromptAccepted: false, expected: true },
  { status: 'not-determined', isPromptAccepted: true, expected: true },
  { status: 'not-determined', isPromptAccepted: false, expected: false },
  { status: 'denied', isPromptAccepted: false, expected: false },
])(
  'resolves $expected for permission $status when a prompt would give $isPromptAccepted',
  async ({ status, isPromptAccepted, expected }) => {
    Object.assign(VisionCamera, {
      cameraPermissionStatus: status,
      requestCameraPermission: async () => isPromptAccepted,
    });

    expect(await nativeCaptureServices.requestCameraPermission()).toBe(expected);
  },
);
