import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { SeriesPoint } from '../../../domain/analysis/timeSeries';
import { formatCount, formatNumber } from '../../../domain/common/numberFormat';
import { createStyleHook } from '../../design/palette';
import { spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText, SecondaryText } from '../basic/AppText';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

const TICK_LABEL_WIDTH = 64;

/** Returns a round number of at least `maxValue` whose half is a whole number. */
function getAxisMaximum(maxValue: number): number {
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = magnitude === 1 ? 1 : magnitude / 2;
  return 2 * Math.ceil(half / step) * step;
}

interface BarChartProps {
  title: string;
  /** The singular unit of the values, such as "report". */
  unit: string;
  points: SeriesPoint[];
}

/** A card with one bar per point. The header names the value of the bar last touched. */
export function BarChart({ title, unit, points }: BarChartProps) {
  const styles = useStyles();
  const { isWide } = useWindowSize();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const selectedPoint =
    points.find(point => point.date === selectedDate) ?? points[points.length - 1];
  const maxValue = points.reduce((maximum, point) => Math.max(maximum, point.value), 0);
  const axisMaximum = getAxisMaximum(maxValue);
  const formatValue = (value: number) => formatCount(Number(value.toFixed(1)), unit);
  const tickInterval = Math.ceil(points.length / (isWide ? 6 : 4));

  return (
    <Card
      title={title}
      style={styles.card}
      action={
        <Column align="flex-end">
          <AppText variant="smallStrong">{formatValue(selectedPoint.value)}</AppText>
          <SecondaryText variant="caption">{selectedPoint.label}</SecondaryText>
        </Column>
      }
    >
      <Row
        accessible
        role="img"
        aria-label={`${title}. The highest value is ${formatValue(maxValue)}.`}
        align="stretch"
        style={styles.chart}
      >
        <Column justify="space-between" align="flex-end" style={styles.valueAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map(value => (
            <SecondaryText key={value} variant="caption">
              {formatNumber(value)}
            </SecondaryText>
          ))}
        </Column>
        <View style={styles.plot}>
          <View style={styles.middleGridLine} />
          {points.map((point, index) => (
            <Pressable
              key={point.date}
              accessible={false}
              tabIndex={-1}
              style={styles.slot}
              onHoverIn={() => setSelectedDate(point.date)}
              onPress={() => setSelectedDate(point.date)}
            >
              <View
                style={[
                  styles.bar,
                  point === selectedPoint && styles.selectedBar,
                  { height: `${(100 * point.value) / axisMaximum}%` },
                ]}
              />
              {index % tickInterval === 0 && (
                <View style={styles.tickLabel}>
                  <SecondaryText variant="caption" align="center" numberOfLines={1}>
                    {point.shortLabel}
                  </SecondaryText>
                </View>
              )}
            </Pressable>
          ))}
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 190, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  // Centres each label on its grid line.
  valueAxis: { marginVertical: -spacing.sm },
  plot: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    borderBottomWidth: 1,
    borderBottomColor: palette.inputBorder,
  },
  middleGridLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: palette.divider,
  },
  slot: { flex: 1, alignItems: 'center' },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '68%',
    maxWidth: 48,
    backgroundColor: palette.chart,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  selectedBar: { backgroundColor: palette.primary },
  tickLabel: { position: 'absolute', top: '100%', width: TICK_LABEL_WIDTH, marginTop: spacing.sm },
}));
