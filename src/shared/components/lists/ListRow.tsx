import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText, SecondaryText } from '../basic/AppText';
import { Icon, IconTile, type IconName } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { Column, Row } from '../layout/Flex';

export interface ListRowContentProps {
  title: string;
  /** Sets the title in regular weight and lets it wrap. */
  isTitleMultiline?: boolean;
  subtitle?: string | null;
  /** A third line that wraps. It takes the colour of an error when `tone` is "error". */
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A status beside the title, which leaves the full width to the lines below. */
  badge?: ReactNode;
  /** Content at the right that is not interactive. */
  trailing?: ReactNode;
}

export function ListRowContent({
  title,
  isTitleMultiline,
  subtitle,
  detail,
  icon,
  tone,
  badge,
  trailing,
}: ListRowContentProps) {
  const { isNarrow } = useWindowSize();
  return (
    <>
      {icon && !isNarrow && <IconTile name={icon} tone={tone} />}
      <Column flex={1}>
        <Row justify="space-between">
          <AppText
            variant={isTitleMultiline ? 'navigation' : 'heading'}
            numberOfLines={isTitleMultiline ? undefined : 1}
          >
            {title}
          </AppText>
          {badge}
        </Row>
        {subtitle ? <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText> : null}
        {detail ? (
          <SecondaryText color={tone === 'error' ? 'error' : 'secondaryText'}>
            {detail}
          </SecondaryText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
}

export interface ListRowProps extends ListRowContentProps {
  onPress?(): void;
  /** Controls at the right, outside the row's own touch target. */
  action?: ReactNode;
}

export function ListRow({ onPress, action, ...contentProps }: ListRowProps) {
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable feedback="fill" style={listRowStyles.content} onPress={() => onPress()}>
          <ListRowContent {...contentProps} />
          {!contentProps.trailing && !contentProps.badge && !action && (
            <Icon name="chevron-right" color="secondaryText" />
          )}
        </Touchable>
      ) : (
        <View style={listRowStyles.content}>
          <ListRowContent {...contentProps} />
        </View>
      )}
      {action ? <Row style={listRowStyles.action}>{action}</Row> : null}
    </View>
  );
}

/** A figure with its unit, for the `trailing` slot. */
export function TrailingFigure({ value, unit }: { value: string; unit?: string }) {
  return (
    <Column align="flex-end">
      <AppText variant="heading">{value}</AppText>
      {unit ? <SecondaryText variant="caption">{unit}</SecondaryText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export const listRowStyles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  action: { paddingRight: spacing.md },
});
