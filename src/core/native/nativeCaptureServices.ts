import { VisionCamera } from 'react-native-vision-camera';
import type { CaptureServices } from '../services/captureServices';
import { PhotoCamera } from './camera/PhotoCamera';
import { pickPhotos } from './camera/pickPhotos';
import { QrScanner } from './camera/QrScanner';
import { SignaturePad } from './signature/SignaturePad';

function hasCameraPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const nativeCaptureServices: CaptureServices = {
  hasCameraPermission,
  requestCameraPermission: async () =>
    hasCameraPermission() || VisionCamera.requestCameraPermission(),
  pickPhotos,
  QrScanner,
  PhotoCamera,
  SignaturePad,
};
