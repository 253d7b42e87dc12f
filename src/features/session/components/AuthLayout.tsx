import { useId, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../../shared/components/basic/AppText';
import { Logo } from '../../../shared/components/basic/Logo';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { createStyleHook, usePalette } from '../../../shared/design/palette';
import {
  cornerRadius,
  FLOATING_SHADOW,
  spacing,
  type ColorName,
} from '../../../shared/design/tokens';
import { useWindowSize } from '../../../shared/design/windowSize';

type GradientStop = [offset: number, color: ColorName];

const PHONE_GRADIENT: GradientStop[] = [
  [0.3, 'page'],
  [0.72, 'gradientMiddle'],
  [1, 'ink'],
];
const WIDE_GRADIENT: GradientStop[] = [
  [0, 'gradientMiddle'],
  [1, 'ink'],
];

function BackgroundGradient({ stops }: { stops: GradientStop[] }) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={palette[color]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function PhoneHeadline() {
  return (
    <Column gap="sm" align="center">
      <Logo size={64} />
      <AppText variant="figure">Brewslip</AppText>
      <AppText align="center">Service reports, signed on site</AppText>
    </Column>
  );
}

function WideHeadline() {
  const styles = useStyles();
  const { isDesktop } = useWindowSize();
  return (
    <Column gap="xl" style={styles.wideHeadline}>
      <Row gap="md">
        <Logo size={48} />
        <AppText variant="pageTitle">Brewslip</AppText>
      </Row>
      <AppText variant={isDesktop ? 'display' : 'figure'}>
        {'Service reports,\nsigned on site.'}
      </AppText>
      <AppText>Every visit arrives sealed and verified, ready to analyse, plan and bill.</AppText>
    </Column>
  );
}

/** The frame of the screens that appear before the app can be used. */
export function AuthLayout({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { isWide } = useWindowSize();
  const paddingBottom = spacing.xxl + useSafeAreaInsets().bottom;
  return (
    <View role="main" style={styles.screen}>
      {isWide && <WideHeadline />}
      <View style={[styles.cardPanel, isWide && styles.wideCardPanel]}>
        <BackgroundGradient stops={isWide ? WIDE_GRADIENT : PHONE_GRADIENT} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {!isWide && <PhoneHeadline />}
          <Column gap="lg" style={styles.card}>
            {children}
          </Column>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
  },
  screen: { flex: 1, flexDirection: 'row' },
  cardPanel: { flex: 1 },
  wideCardPanel: { minWidth: 460 },
  wideHeadline: { flex: 1, justifyContent: 'center', paddingHorizontal: '6%' },
  card: {
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
    backgroundColor: palette.card,
    borderRadius: cornerRadius.dialog,
    boxShadow: FLOATING_SHADOW,
  },
}));
