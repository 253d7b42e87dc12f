import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { AppServices } from '../core/services/appServices';
import { ServicesContext } from '../core/services/servicesContext';
import { DesignProvider } from '../shared/design/DesignProvider';
import { createStyleHook } from '../shared/design/palette';
import { ConfirmationProvider } from '../shared/feedback/ConfirmationProvider';
import { SnackbarProvider } from '../shared/feedback/SnackbarProvider';
import { RenderErrorRecovery } from './RenderErrorRecovery';
import { SessionSwitch } from './SessionSwitch';

/** Keeps every screen clear of the status bar and the keyboard. Screens handle the bottom inset. */
function WindowFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DesignProvider>
          <WindowFrame>
            <RenderErrorRecovery>
              <SnackbarProvider>
                <ConfirmationProvider>
                  <SessionSwitch />
                </ConfirmationProvider>
              </SnackbarProvider>
            </RenderErrorRecovery>
          </WindowFrame>
        </DesignProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const useStyles = createStyleHook(palette => ({
  frame: { flex: 1, backgroundColor: palette.page },
}));
