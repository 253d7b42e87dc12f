import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { AppText } from '../basic/AppText';
import { Column, Row } from './Flex';

interface SectionProps extends PropsWithChildren {
  label: string;
  action?: ReactNode;
}

export function Section({ label, action, children }: SectionProps) {
  return (
    <View style={action ? styles.sectionWithAction : undefined}>
      <Row justify="space-between" style={action ? undefined : styles.plainHeader}>
        <AppText role="heading" aria-level={2} variant="overline" color="secondaryText">
          {label}
        </AppText>
        {action}
      </Row>
      <Column gap="sm">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  plainHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  // The action's touch target is taller than the label and extends into the gap above.
  sectionWithAction: { marginTop: -spacing.md },
});
