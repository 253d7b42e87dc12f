import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { cornerRadius } from '../design/tokens';

const SNACKBAR_DURATION_MS = 5000;

const SnackbarContext = createContext<(message: string) => void>(() => {});

/** Returns the function that shows a short message. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<{ key: number; message: string } | null>(null);
  const showSnackbar = useCallback((message: string) => {
    setSnackbar(previous => ({ key: (previous?.key ?? 0) + 1, message }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          duration={SNACKBAR_DURATION_MS}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
          iconAccessibilityLabel="Dismiss"
          onIconPress={() => setSnackbar(null)}
          onDismiss={() => setSnackbar(null)}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and the footer of a page.
  wrapper: { bottom: 76, maxWidth: 520, alignSelf: 'center' },
  snackbar: { borderRadius: cornerRadius.card },
});
