import { act } from '@testing-library/react-native';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { Signature, SignaturePadProps } from '../../src/core/services/captureServices';
import { createPngBase64 } from './fakeImages';

type Strokes = Signature['strokes'];

const DEFAULT_STROKES: Strokes = [
  [
    { x: 20, y: 90 },
    { x: 60, y: 20 },
    { x: 100, y: 90 },
    { x: 150, y: 40 },
    { x: 240, y: 70 },
  ],
];

export function createFakeSignaturePad() {
  const drawHandlersByLabel = new Map<string, (strokes: Strokes) => void>();

  function SignaturePad({ ref, accessibilityLabel, onDrawingChange }: SignaturePadProps) {
    const signature = useRef<Signature | null>(null);

    useImperativeHandle(ref, () => ({
      readSignature: async () => signature.current,
      clearSignature() {
        signature.current = null;
      },
    }));

    useLayoutEffect(() => {
      drawHandlersByLabel.set(accessibilityLabel, strokes => {
        onDrawingChange(true);
        signature.current = {
          strokes: [...(signature.current?.strokes ?? []), ...strokes],
          pngBase64: createPngBase64(),
        };
        onDrawingChange(false);
      });
      return () => void drawHandlersByLabel.delete(accessibilityLabel);
    }, [accessibilityLabel, onDrawingChange]);

    return <View accessible accessibilityLabel={accessibilityLabel} />;
  }

  /** Adds `strokes` to the mounted canvas that has `accessibilityLabel`. */
  function drawSignature(accessibilityLabel: string, strokes = DEFAULT_STROKES): void {
    const drawStrokes = drawHandlersByLabel.get(accessibilityLabel);
    if (!drawStrokes) {
      throw new Error(`No SignaturePad is mounted with accessibilityLabel "${accessibilityLabel}"`);
    }
    act(() => drawStrokes(strokes));
  }

  return { SignaturePad, drawSignature };
}
