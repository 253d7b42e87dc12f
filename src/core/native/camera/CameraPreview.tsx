import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, type CameraOutput, type CameraRef } from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../../services/captureServices';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function CameraPreview({
  output,
  isActive,
  isTorchOn,
  onUnavailable,
}: CameraPreviewProps & { output: CameraOutput }) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);

  // Camera's `torchMode` prop is applied before the session runs and on devices without a torch,
  // and its failures reach `onError`, where they look like a failed session.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn(`setTorchMode failed for isTorchOn ${isTorchOn}`, error));
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      // A position is resolved natively, so a missing camera also reaches `onError`.
      device="back"
      outputs={[output]}
      isActive={isActive && isInForeground}
      // Android's default SurfaceView ignores screen transitions and clipping.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={error => {
        console.warn('The camera session failed', error);
        onUnavailable();
      }}
    />
  );
}
