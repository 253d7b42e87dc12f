import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, fontFamilies, lightPalette, type Palette } from './tokens';

export function createPaperTheme(palette: Palette): MD3Theme {
  const isDark = palette === darkPalette;
  const inversePalette = isDark ? lightPalette : darkPalette;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    roundness: 2,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.tile,
      onPrimaryContainer: palette.text,
      secondary: palette.accent,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.tile,
      onSecondaryContainer: palette.text,
      tertiary: palette.accent,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.tile,
      onTertiaryContainer: palette.text,
      error: palette.error,
      onError: palette.onPrimary,
      errorContainer: palette.errorFill,
      onErrorContainer: palette.error,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.inputBorder,
      outline: palette.inputBorder,
      outlineVariant: palette.divider,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      inversePrimary: inversePalette.accent,
      shadow: palette.ink,
      scrim: palette.ink,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette === darkPalette,
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}
