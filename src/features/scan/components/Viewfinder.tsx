import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCaptureServices } from '../../../core/services/servicesContext';
import { AppText } from '../../../shared/components/basic/AppText';
import { cornerRadius, darkPalette, spacing } from '../../../shared/design/tokens';
import type { CameraState } from '../data/useCamera';
import { TorchButton } from './CameraControls';

interface ViewfinderProps {
  camera: CameraState;
  onCodeScanned(code: string): void;
}

export function Viewfinder({ camera, onCodeScanned }: ViewfinderProps) {
  const { QrScanner } = useCaptureServices();
  const isFocused = useIsFocused();
  return (
    <View style={styles.viewfinder}>
      {camera.status === 'ready' && (
        <QrScanner
          isActive={isFocused}
          isTorchOn={camera.isTorchOn}
          onCodeScanned={onCodeScanned}
          onUnavailable={camera.markUnavailable}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.frame} />
        <AppText variant="smallStrong" color="paper" align="center" style={styles.hint}>
          Point the camera at the label
        </AppText>
      </View>
      <View style={styles.torch}>
        <TorchButton camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: darkPalette.page },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  frame: {
    height: '55%',
    maxHeight: 220,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: darkPalette.highlight,
    borderRadius: cornerRadius.dialog,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: darkPalette.backdrop,
    borderRadius: cornerRadius.card,
  },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
});
