import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput, type Photo } from 'react-native-vision-camera';
import { MAX_PHOTO_SIDE_PIXELS, type PhotoCameraProps } from '../../services/captureServices';
import { CameraPreview } from './CameraPreview';

const JPEG_QUALITY_PERCENT = 80;

async function saveScaledJpeg(photo: Photo): Promise<string> {
  const image = await photo.toImageAsync();
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
  // On iOS, resizing also applies the orientation to the pixels, so it runs for scale 1 too.
  const scaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return `file://${await scaledImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT)}`;
}

export function PhotoCamera({ ref, ...previewProps }: PhotoCameraProps) {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await output.capturePhoto({}, {});
      // An undisposed photo holds one of the camera's few buffers.
      return saveScaledJpeg(photo).finally(() => photo.dispose());
    },
  }));

  return <CameraPreview {...previewProps} output={output} />;
}
