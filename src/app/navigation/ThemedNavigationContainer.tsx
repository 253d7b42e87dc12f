import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentProps } from 'react';
import type { StackParams } from '../../core/navigation/routes';
import { createNavigationTheme } from '../../shared/design/libraryThemes';
import { usePalette } from '../../shared/design/palette';

export const Stack = createNativeStackNavigator<StackParams>();

/** Each `Page` draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Brewslip` : 'Brewslip',
};

export function ThemedNavigationContainer(
  props: ComponentProps<typeof NavigationContainer<StackParams>>,
) {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  return <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} {...props} />;
}
