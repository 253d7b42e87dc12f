import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { PhotoCameraHandle } from '../../services/captureServices';
import { PhotoCamera } from './PhotoCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const { usePhotoOutput } = jest.requireMock<Record<string, jest.Mock>>(
  'react-native-vision-camera',
);

function renderCamera([width, height] = [1944, 2592]) {
  const resizeAsync = jest.fn().mockResolvedValue({
    saveToTemporaryFileAsync: async (format: string) => `/cache/photo.${format}`,
  });
  const photo = { toImageAsync: async () => ({ width, height, resizeAsync }), dispose: jest.fn() };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  const ref = createRef<PhotoCameraHandle>();
  render(<PhotoCamera ref={ref} isActive isTorchOn={false} onUnavailable={jest.fn()} />);
  return { camera: ref.current, photo, resizeAsync };
}

it('returns the file URI of a JPEG', async () => {
  const { camera } = renderCamera();

  expect(await camera?.capturePhoto()).toBe('file:///cache/photo.jpg');
});

it.each([
  { width: 1944, height: 2592, expectedSize: [1200, 1600] },
  { width: 4000, height: 2251, expectedSize: [1600, 900] },
  { width: 640, height: 480, expectedSize: [640, 480] },
])('scales $width × $height to $expectedSize', async ({ width, height, expectedSize }) => {
  const { camera, resizeAsync } = renderCamera([width, height]);

  await camera?.capturePhoto();

  expect(resizeAsync).toHaveBeenCalledWith(...expectedSize);
});

it('releases the photo when scaling fails', async () => {
  const { camera, photo, resizeAsync } = renderCamera();
  resizeAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(camera?.capturePhoto()).rejects.toThrow('Out of memory');

  expect(photo.dispose).toHaveBeenCalledTimes(1);
});
