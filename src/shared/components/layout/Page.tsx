import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../design/palette';
import { MAX_FORM_WIDTH, spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { Row } from './Flex';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface PageProps extends PageHeaderProps, PropsWithChildren {
  /** The main actions, fixed above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Keeps a form at a readable width on wide screens. */
  hasMaxWidth?: boolean;
}

export function Page({ footer, hasMaxWidth, children, ...headerProps }: PageProps) {
  const styles = useStyles();
  const { gutter, isWide } = useWindowSize();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const hasTabBar = !isWide && (headerProps.level === 'tab' || headerProps.level === 'section');
  const bottomInset = hasTabBar ? 0 : safeAreaBottom;
  return (
    <View
      style={[
        styles.page,
        hasMaxWidth && styles.limitedWidth,
        !footer && { paddingBottom: bottomInset },
      ]}
    >
      <PageHeader {...headerProps} />
      {children}
      {footer ? (
        <Row
          align="stretch"
          style={[
            styles.footer,
            !isWide && styles.phoneFooter,
            { paddingHorizontal: gutter, paddingBottom: spacing.md + bottomInset },
          ]}
        >
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

/** The scrolling body of a `Page`. */
export function PageScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  const { gutter } = useWindowSize();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      {...props}
    />
  );
}

/** The fixed controls between the header and the body of a `Page`. */
export function PageToolbar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { gutter, isWide } = useWindowSize();
  return (
    <View style={[styles.toolbar, isWide && styles.wideToolbar, { paddingHorizontal: gutter }]}>
      {children}
    </View>
  );
}

/** A row of chips in a `PageToolbar`. It scrolls sideways on a phone. */
export function ToolbarChips({ children }: PropsWithChildren) {
  const styles = useStyles();
  if (useWindowSize().isWide) {
    return children;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScrollView}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  page: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: palette.divider },
  phoneFooter: { backgroundColor: palette.card },
  toolbar: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  wideToolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  chipScrollView: { marginHorizontal: -spacing.lg, flexGrow: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
