import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RankingEntry } from '../../../domain/analysis/visitRanking';
import { formatNumber } from '../../../domain/common/numberFormat';
import { createStyleHook } from '../../design/palette';
import { cornerRadius, spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText, SecondaryText } from '../basic/AppText';
import { Touchable } from '../basic/Touchable';
import { Card } from '../layout/Card';

interface RankingCardProps {
  title: string;
  action?: ReactNode;
  /** In descending order of `count`. */
  entries: RankingEntry[];
  onEntryPress(id: string): void;
}

export function RankingCard({ title, action, entries, onEntryPress }: RankingCardProps) {
  const styles = useStyles();
  const { controlHeight, isWide } = useWindowSize();
  return (
    <Card title={title} action={action} style={styles.card}>
      <View>
        {entries.length === 0 && <SecondaryText>Nothing in this period.</SecondaryText>}
        {entries.map(({ id, label, count }) => (
          <Touchable
            key={id}
            feedback="fill"
            aria-label={`${label}: ${count}`}
            style={[styles.entry, { minHeight: controlHeight }]}
            onPress={() => onEntryPress(id)}
          >
            <AppText
              variant="navigation"
              numberOfLines={1}
              style={isWide ? styles.wideLabel : styles.phoneLabel}
            >
              {label}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / entries[0].count}%` }]} />
            </View>
            <AppText variant="smallStrong" align="right" style={styles.count}>
              {formatNumber(count)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: { flexGrow: 1 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  wideLabel: { flex: 1.5 },
  phoneLabel: { flex: 3 },
  track: { flex: 1, borderRadius: cornerRadius.pill, backgroundColor: palette.divider },
  bar: { height: 8, borderRadius: cornerRadius.pill, backgroundColor: palette.chart },
  count: { minWidth: 36 },
}));
