import { useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SignaturePadHandle } from '../../../core/services/captureServices';
import { useCaptureServices } from '../../../core/services/servicesContext';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { FieldError } from '../../../shared/components/inputs/Field';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { PaletteContext, usePalette } from '../../../shared/design/palette';
import { cornerRadius, lightPalette, spacing } from '../../../shared/design/tokens';

interface SignatureFieldProps {
  padRef: RefObject<SignaturePadHandle | null>;
  label: string;
  statement: string;
  error: string | undefined;
  onDrawingChange(isDrawing: boolean): void;
}

export function SignatureField({
  padRef,
  label,
  statement,
  error,
  onDrawingChange,
}: SignatureFieldProps) {
  const { SignaturePad } = useCaptureServices();
  const palette = usePalette();
  const [hasStrokes, setHasStrokes] = useState(false);

  function handleDrawingChange(isDrawing: boolean) {
    setHasStrokes(hadStrokes => hadStrokes || isDrawing);
    onDrawingChange(isDrawing);
  }

  function clearSignature() {
    padRef.current?.clearSignature();
    setHasStrokes(false);
  }

  return (
    <Column gap="xs">
      <PaletteContext value={lightPalette}>
        <View style={[styles.frame, { borderColor: error ? palette.error : palette.inputBorder }]}>
          <View style={styles.canvas}>
            <SignaturePad
              ref={padRef}
              accessibilityLabel={label}
              onDrawingChange={handleDrawingChange}
            />
            {!hasStrokes && (
              <View aria-hidden style={[StyleSheet.absoluteFill, styles.prompt]}>
                <SecondaryText>Sign here</SecondaryText>
              </View>
            )}
          </View>
          <Row justify="space-between" style={styles.caption}>
            <SecondaryText>{statement}</SecondaryText>
            <Button
              variant="link"
              label="Clear"
              accessibilityLabel={`Clear ${label.toLowerCase()}`}
              onPress={clearSignature}
            />
          </Row>
        </View>
      </PaletteContext>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    backgroundColor: lightPalette.paper,
    borderWidth: 1,
    borderRadius: cornerRadius.card,
  },
  canvas: { height: 140 },
  prompt: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  caption: {
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: lightPalette.divider,
  },
});
