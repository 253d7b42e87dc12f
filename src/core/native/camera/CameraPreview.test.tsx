import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, type CameraOutput } from 'react-native-vision-camera';
import { CameraPreview } from './CameraPreview';

jest.mock('react-native-vision-camera', () => ({ Camera: () => null }));

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

function renderPreview({ hasTorch = true } = {}) {
  const onUnavailable = jest.fn();
  const setTorchMode = jest.fn().mockResolvedValue(undefined);
  render(
    <CameraPreview output={{} as CameraOutput} isActive isTorchOn onUnavailable={onUnavailable} />,
  );
  getCameraProps().ref.current = { controller: { device: { hasTorch }, setTorchMode } };
  return { onUnavailable, setTorchMode };
}

function startSession(): Promise<void> {
  return act(async () => getCameraProps().onStarted());
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(console, 'warn').mockImplementation();
});

it('pauses the camera in the background', () => {
  renderPreview();
  expect(getCameraProps().isActive).toBe(true);

  AppState.currentState = 'background';
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'));

  expect(getCameraProps().isActive).toBe(false);
});

it('switches the torch on only after the session has started', async () => {
  const { setTorchMode } = renderPreview();
  expect(setTorchMode).not.toHaveBeenCalled();

  await startSession();

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

it('sets no torch mode on a device without a torch', async () => {
  const { setTorchMode } = renderPreview({ hasTorch: false });

  await startSession();

  expect(setTorchMode).not.toHaveBeenCalled();
});

it('stays available when the torch fails', async () => {
  const { onUnavailable, setTorchMode } = renderPreview();
  setTorchMode.mockRejectedValue(new Error('Camera is not active'));

  await startSession();

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports a failed session as unavailable', () => {
  const { onUnavailable } = renderPreview();

  getCameraProps().onError(new Error('No back camera'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
