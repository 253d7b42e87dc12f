export const lightPalette = {
  page: '#F7EFE8',
  card: '#FFFFFF',
  text: '#2B1810',
  secondaryText: '#6B5B52',
  primary: '#2B1810',
  onPrimary: '#FFFFFF',
  accent: '#9A4718',
  chart: '#C5652E',
  tile: '#F3DFC9',
  highlight: '#FE932C',
  onHighlight: '#2B1810',
  divider: '#EDE2D8',
  track: '#E2D3C6',
  inputBorder: '#9A8577',
  hover: '#FBF6F1',
  gradientMiddle: '#8B6146',
  success: '#256B42',
  successFill: '#DCEBDD',
  warning: '#755B14',
  warningFill: '#F6ECC8',
  error: '#B3261E',
  errorFill: '#F8D9D3',
  backdrop: 'rgba(23, 16, 12, 0.55)',
  /** Paper and ink are equal in both themes: signatures, QR codes and camera overlays use them. */
  paper: '#FFFFFF',
  ink: '#2B1810',
  secondaryInk: '#6B5B52',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#17100C',
  card: '#251B15',
  text: '#F7EFE8',
  secondaryText: '#C4B3A6',
  primary: '#F3C79B',
  onPrimary: '#2B1810',
  accent: '#F0A46E',
  chart: '#E58A4E',
  tile: '#3F2A1C',
  divider: '#3A2D25',
  track: '#4A3A30',
  inputBorder: '#8F7C6F',
  hover: '#2E221B',
  gradientMiddle: '#4A3020',
  success: '#8FD6A8',
  successFill: '#1B3324',
  warning: '#EBCB72',
  warningFill: '#3A3013',
  error: '#FFB4A9',
  errorFill: '#4A1C17',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** Each tone pairs a text colour with a fill on which it has a contrast of at least 4.5. */
export const TONES = {
  accent: { color: 'accent', fill: 'tile' },
  success: { color: 'success', fill: 'successFill' },
  warning: { color: 'warning', fill: 'warningFill' },
  error: { color: 'error', fill: 'errorFill' },
  neutral: { color: 'secondaryText', fill: 'divider' },
} as const satisfies Record<string, { color: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const cornerRadius = { button: 6, card: 8, dialog: 12, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const MAX_FORM_WIDTH = 720;
export const FLOATING_SHADOW = '0 8px 28px rgba(23, 16, 12, 0.22)';

/** One family per weight, because Android does not select weights within a bundled family. */
export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const textVariants = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 48,
    lineHeight: 56,
    letterSpacing: -1.2,
  },
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  pageTitle: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 26,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  navigation: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof textVariants;
