import { useRef } from 'react';
import type { PhotoCameraHandle } from '../../../core/services/captureServices';
import { useCaptureServices } from '../../../core/services/servicesContext';
import { Button } from '../../../shared/components/basic/Button';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { DarkScreenModal } from '../../../shared/components/overlays/DarkScreenModal';
import { Notice } from '../../../shared/components/states/Notice';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { CameraProblemPanel, TorchButton } from '../../scan/components/CameraControls';
import { useCamera } from '../../scan/data/useCamera';

interface PhotoCameraModalProps {
  maxPhotoCount: number;
  onPhotosTaken(sourceUris: string[]): Promise<void>;
  onClose(): void;
}

/** Takes one photo, or picks several from the library. */
export function PhotoCameraModal({ maxPhotoCount, onPhotosTaken, onClose }: PhotoCameraModalProps) {
  const { PhotoCamera, pickPhotos } = useCaptureServices();
  const camera = useCamera();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const isReady = camera.status === 'ready';

  async function addPhotos(source: 'camera' | 'library') {
    const sourceUris =
      source === 'camera' && cameraRef.current
        ? [await cameraRef.current.capturePhoto()]
        : await pickPhotos(maxPhotoCount);
    if (sourceUris.length > 0) {
      await onPhotosTaken(sourceUris);
      onClose();
    }
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(addPhotos, {
    errorDisplay: 'inline',
  });

  return (
    <DarkScreenModal
      title="Add photo"
      action={isReady && <TorchButton camera={camera} />}
      onClose={onClose}
      controls={
        <Column flex={1} gap="md">
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Row align="stretch">
            <Button
              variant="secondary"
              icon="image-multiple-outline"
              label="Library"
              isDisabled={isRunning}
              isExpanded={!isReady}
              onPress={() => runAction('library')}
            />
            {isReady && (
              <Button
                isExpanded
                icon="camera-outline"
                label="Take photo"
                isBusy={isRunning}
                onPress={() => runAction('camera')}
              />
            )}
          </Row>
        </Column>
      }
    >
      {isReady && (
        <PhotoCamera
          ref={cameraRef}
          isActive
          isTorchOn={camera.isTorchOn}
          onUnavailable={camera.markUnavailable}
        />
      )}
      {camera.hasProblem && (
        <CameraProblemPanel
          camera={camera}
          alternative="You can choose a photo from your library instead."
        />
      )}
    </DarkScreenModal>
  );
}
