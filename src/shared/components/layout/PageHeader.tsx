import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../core/navigation/routes';
import { spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText, SecondaryText } from '../basic/AppText';
import { IconButton } from '../basic/IconButton';
import { Column, Row } from './Flex';

export interface PageHeaderProps {
  title: string;
  subtitle?: string | null;
  /** A line above the title. */
  overline?: string;
  actions?: ReactNode;
  /**
   * A "tab" has no back button. A "section" has one only on a phone, where it opens from the
   * menu instead of the sidebar. A "detail" always has one.
   */
  level?: 'tab' | 'section' | 'detail';
}

function BackButton() {
  const navigation = useStackNavigation();
  // A section that was opened from a link has no history.
  const goBack = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.navigate('OfficeTabs', { screen: 'Menu' });
  return <IconButton icon="arrow-left" label="Back" style={styles.back} onPress={goBack} />;
}

export function PageHeader({
  title,
  subtitle,
  overline,
  actions,
  level = 'detail',
}: PageHeaderProps) {
  const { isWide, gutter } = useWindowSize();
  const hasBackButton = level === 'detail' || (level === 'section' && !isWide);
  const isCompact = hasBackButton && !isWide;
  return (
    <Row
      style={[
        styles.header,
        isCompact && styles.compactHeader,
        isWide && styles.wideHeader,
        { paddingHorizontal: gutter },
      ]}
    >
      {hasBackButton && <BackButton />}
      <Column flex={1}>
        {overline ? <SecondaryText>{overline}</SecondaryText> : null}
        <AppText role="heading" variant={isCompact ? 'title' : 'pageTitle'} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText> : null}
      </Column>
      <Row gap={isWide ? 'sm' : undefined}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  compactHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  wideHeader: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
