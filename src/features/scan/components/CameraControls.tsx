import { Linking } from 'react-native';
import { Button } from '../../../shared/components/basic/Button';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { createStyleHook } from '../../../shared/design/palette';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import type { CameraState } from '../data/useCamera';

export function TorchButton({ camera: { isTorchOn, toggleTorch } }: { camera: CameraState }) {
  const styles = useStyles();
  return (
    <IconButton
      icon="flashlight"
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      color={isTorchOn ? 'onHighlight' : 'paper'}
      style={isTorchOn ? styles.activeTorch : styles.torch}
      onPress={toggleTorch}
    />
  );
}

interface CameraProblemPanelProps {
  camera: CameraState;
  /** A sentence that names the way to continue without the camera. */
  alternative: string;
}

export function CameraProblemPanel({ camera, alternative }: CameraProblemPanelProps) {
  const settings = useAsyncAction(async () => Linking.openSettings());
  if (camera.status === 'unavailable') {
    return (
      <MessagePanel
        icon="camera-off-outline"
        title="The camera isn’t available"
        message={alternative}
      />
    );
  }
  return (
    <MessagePanel
      icon="camera-off-outline"
      title="Camera access is off"
      message={`Brewslip uses the camera only to read machine labels and take photos. ${alternative}`}
    >
      <Button variant="secondary" label="Open settings" onPress={settings.runAction} />
    </MessagePanel>
  );
}

const useStyles = createStyleHook(palette => ({
  torch: { backgroundColor: palette.backdrop, borderWidth: 1, borderColor: palette.secondaryInk },
  activeTorch: { backgroundColor: palette.highlight },
}));
