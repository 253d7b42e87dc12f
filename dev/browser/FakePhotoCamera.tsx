import { useImperativeHandle } from 'react';
import type { PhotoCameraProps } from '../../src/core/services/captureServices';
import { convertToJpeg } from './photoFiles';

const SCENE_URL = new URL('./cameraScene.svg', import.meta.url).href;

export function FakePhotoCamera({ ref, isTorchOn }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: () => convertToJpeg(SCENE_URL) }));
  return (
    <div className="camera-preview" data-torch={isTorchOn}>
      <img src={SCENE_URL} alt="" />
    </div>
  );
}
