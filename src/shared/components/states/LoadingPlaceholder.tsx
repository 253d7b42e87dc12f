import { View } from 'react-native';
import { createStyleHook } from '../../design/palette';
import { cornerRadius, spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { Card, ListCard } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

const TITLE_WIDTHS = ['55%', '40%', '62%', '48%', '58%', '36%'] as const;

export function LoadingPlaceholder({ rowCount = TITLE_WIDTHS.length }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {TITLE_WIDTHS.slice(0, rowCount).map(width => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <Column flex={1} gap="sm">
              <View style={[styles.shape, { width }]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

/** Reserves the space of four key figures, above a `LoadingPlaceholder`. */
export function KeyFiguresPlaceholder() {
  const styles = useStyles();
  const { isWide } = useWindowSize();
  return (
    <Row wrap gap={isWide ? 'lg' : 'sm'}>
      {TITLE_WIDTHS.slice(0, 4).map(width => (
        <Card key={width} style={isWide ? styles.wideFigure : styles.phoneFigure}>
          <Column gap={isWide ? 'xl' : 'md'}>
            <View style={[styles.shape, styles.subtitle]} />
            <View style={[styles.shape, styles.figureValue, { width }]} />
            <View style={[styles.shape, styles.subtitle]} />
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  shape: { height: 12, borderRadius: cornerRadius.card, backgroundColor: palette.divider },
  tile: { width: 40, height: 40 },
  subtitle: { width: '28%', height: 10 },
  figureValue: { height: 24 },
  wideFigure: { flex: 1 },
  phoneFigure: { flexGrow: 1, flexBasis: '40%' },
}));
