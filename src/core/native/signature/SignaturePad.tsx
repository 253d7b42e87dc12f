import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../../services/captureServices';
import { createSignatureBridge } from './signatureBridge';

/** A change to any of these props reloads the web view. Signatures ignore the dark theme. */
const CANVAS_APPEARANCE = {
  penColor: '#2B1810',
  backgroundColor: '#FFFFFF',
  minWidth: 1,
  maxWidth: 2.5,
  webStyle: `
    .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
      border: none; border-radius: 0; box-shadow: none;
    }
    .m-signature-pad--footer { display: none; }`,
};

export function SignaturePad({ ref, accessibilityLabel, onDrawingChange }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const [bridge] = useState(() => createSignatureBridge(canvasRef));
  useImperativeHandle(ref, () => bridge, [bridge]);

  /** The bridge restores the latest point groups if the system restarts the web view. */
  function requestPointGroups(): void {
    canvasRef.current?.getData();
  }

  return (
    <View
      style={styles.container}
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityHint="Double-tap and hold, then draw the signature."
      // Touch events arrive before the canvas's messages, and also for a cancelled stroke.
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={() => {
        onDrawingChange(false);
        requestPointGroups();
      }}
    >
      <SignatureCanvas
        {...CANVAS_APPEARANCE}
        ref={canvasRef}
        // Stops an Android ScrollView from intercepting vertical strokes.
        nestedScrollEnabled
        webviewProps={{
          startInLoadingState: false,
          onRenderProcessGone: () => canvasRef.current?.reinitialize(),
        }}
        loadingOverlayProps={{ activityIndicatorProps: { color: CANVAS_APPEARANCE.penColor } }}
        onEnd={requestPointGroups}
        onGetData={bridge.handlePointGroups}
        onOK={bridge.handleImage}
        onEmpty={bridge.handleEmptyCanvas}
        onLoadEnd={bridge.handleLoadEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: CANVAS_APPEARANCE.backgroundColor },
});
