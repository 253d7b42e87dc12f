import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from './libraryThemes';
import { PaletteContext } from './palette';
import { darkPalette, lightPalette } from './tokens';
import { getWindowSize, WindowSizeContext } from './windowSize';

export function DesignProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const palette = isDark ? darkPalette : lightPalette;
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  const windowSize = getWindowSize(useWindowDimensions());
  return (
    <PaletteContext value={palette}>
      <WindowSizeContext value={windowSize}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </WindowSizeContext>
    </PaletteContext>
  );
}
