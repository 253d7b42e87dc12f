import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteContext } from '../../design/palette';
import { darkPalette, spacing } from '../../design/tokens';
import { AppText } from '../basic/AppText';
import { IconButton } from '../basic/IconButton';
import { Column, Row } from '../layout/Flex';

interface DarkScreenModalProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
  controls: ReactNode;
  onClose(): void;
}

/** A full-screen surface for the camera and enlarged photos, dark in both themes. */
export function DarkScreenModal({
  title,
  action,
  controls,
  onClose,
  children,
}: DarkScreenModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={onClose}
    >
      <PaletteContext value={darkPalette}>
        <StatusBar barStyle="light-content" />
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Column flex={1}>
              <AppText role="heading" aria-level={2} variant="heading">
                {title}
              </AppText>
            </Column>
            {action}
          </Row>
          <Column flex={1}>{children}</Column>
          <Row justify="space-around" style={styles.controls}>
            {controls}
          </Row>
        </View>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkPalette.page },
  header: { padding: spacing.xs },
  controls: { padding: spacing.lg },
});
