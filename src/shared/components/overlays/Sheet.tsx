import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../design/palette';
import { cornerRadius, FLOATING_SHADOW, MAX_FORM_WIDTH, spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText } from '../basic/AppText';
import { IconButton } from '../basic/IconButton';
import { Row } from '../layout/Flex';

const POPOVER_WIDTH = 340;
const MIN_POPOVER_HEIGHT = 320;

/** The window position of a control's bottom left corner. */
export interface Anchor {
  left: number;
  top: number;
}

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  anchor?: Anchor;
}

function usePopoverStyle(anchor: Anchor | undefined): ViewStyle | null {
  const window = useWindowDimensions();
  if (!anchor || window.height - anchor.top < MIN_POPOVER_HEIGHT) {
    return null;
  }
  return {
    position: 'absolute',
    width: POPOVER_WIDTH,
    top: anchor.top + spacing.xs,
    left: Math.min(anchor.left, window.width - POPOVER_WIDTH - spacing.lg),
    maxHeight: window.height - anchor.top - spacing.xl,
  };
}

/** A modal surface: a bottom sheet on a phone; a dialog, or a popover at `anchor`, when wide. */
export function Sheet({ title, onClose, anchor, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowSize();
  const popoverStyle = usePopoverStyle(anchor);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isWide ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          isWide ? styles.centeredOverlay : styles.bottomOverlay,
          !popoverStyle && styles.backdrop,
          { paddingTop: insets.top + spacing.lg },
        ]}
      >
        <View
          style={[
            styles.surface,
            isWide ? styles.dialog : { paddingBottom: insets.bottom + spacing.sm },
            popoverStyle,
          ]}
        >
          {!popoverStyle && (
            <Row justify="space-between" style={styles.header}>
              <AppText role="heading" aria-level={2} variant="title" numberOfLines={3}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
            </Row>
          )}
          {children}
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The padded body of a `Sheet` that holds text, fields and buttons. */
export function SheetBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  bottomOverlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredOverlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { backgroundColor: palette.backdrop },
  surface: {
    zIndex: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderTopLeftRadius: cornerRadius.dialog,
    borderTopRightRadius: cornerRadius.dialog,
    boxShadow: FLOATING_SHADOW,
  },
  dialog: {
    width: 460,
    borderRadius: cornerRadius.dialog,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
