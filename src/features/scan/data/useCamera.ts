import { useEffect, useState } from 'react';
import { subscribeToForeground } from '../../../core/services/foreground';
import { useCaptureServices } from '../../../core/services/servicesContext';

type CameraStatus = 'requesting' | 'ready' | 'denied' | 'unavailable';

/** Requests the camera permission once per mount and tracks the camera's state. */
export function useCamera() {
  const capture = useCaptureServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    capture.requestCameraPermission().then(
      isGranted => setStatus(isGranted ? 'ready' : 'denied'),
      () => setStatus('unavailable'),
    );
    // The user may return from the system settings with the permission granted.
    return subscribeToForeground(() => {
      if (capture.hasCameraPermission()) {
        setStatus('ready');
      }
    });
  }, [capture]);

  return {
    status,
    hasProblem: status === 'denied' || status === 'unavailable',
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    markUnavailable: () => setStatus('unavailable'),
  };
}

export type CameraState = ReturnType<typeof useCamera>;
