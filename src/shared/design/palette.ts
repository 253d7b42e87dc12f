import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './tokens';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds one style sheet per theme and returns the hook that selects between them. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? darkStyles : lightStyles;
  };
}
