import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyleHook } from '../../design/palette';
import { cornerRadius, spacing } from '../../design/tokens';
import { AppText } from '../basic/AppText';
import { Row } from './Flex';

interface CardProps extends PropsWithChildren, Pick<ViewProps, 'style'> {
  title?: string;
  action?: ReactNode;
}

function CardFrame({ title, action, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {action}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Card({ children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <CardFrame {...props}>
      <View style={[styles.content, props.title !== undefined && styles.titledContent]}>
        {children}
      </View>
    </CardFrame>
  );
}

/** A card whose children are full-width rows with dividers between them. */
export function ListCard({ children, ...props }: CardProps) {
  return (
    <CardFrame {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {(index > 0 || props.title !== undefined) && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </CardFrame>
  );
}

/** A tinted block of read-only values within a card. */
export function InsetPanel({ children }: PropsWithChildren) {
  return <View style={useStyles().insetPanel}>{children}</View>;
}

const useStyles = createStyleHook(palette => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    borderWidth: 1,
    borderRadius: cornerRadius.card,
    overflow: 'hidden',
  },
  header: { minHeight: 56, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  titledContent: { paddingTop: 0 },
  insetPanel: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: palette.page,
    borderRadius: cornerRadius.card,
  },
}));
