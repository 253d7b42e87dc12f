import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../core/navigation/routes';
import {
  getPriceUnit,
  LINE_KIND_NAMES,
  type PreviewLine,
  type StatementContent,
} from '../../../domain/billing/statement';
import { groupBy } from '../../../domain/common/groupBy';
import {
  formatCents,
  formatMoney,
  formatNumber,
  formatQuantity,
} from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import { formatDate } from '../../../domain/time/timeFormat';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { KeyValueRow } from '../../../shared/components/layout/KeyValueRow';
import { CardList, type CardListProps } from '../../../shared/components/lists/CardList';
import { ListRow } from '../../../shared/components/lists/ListRow';
import { spacing } from '../../../shared/design/tokens';

interface LineGroup {
  currency: string;
  lines: PreviewLine[];
}

function LineRow({ line, currency }: { line: PreviewLine; currency: string }) {
  const priceText =
    line.unitPrice === null
      ? null
      : `${formatMoney(line.unitPrice, currency)}/${getPriceUnit(line)}`;
  return (
    <Row accessible gap="md">
      <Column flex={1}>
        <AppText variant="small">{line.description}</AppText>
        <SecondaryText variant="caption">
          {joinNonEmpty([formatQuantity(line), priceText], ' × ')}
        </SecondaryText>
      </Column>
      {line.amountCents === null ? (
        <StatusPill
          tone="warning"
          icon="alert-outline"
          label={line.itemType === 'time' ? 'Rate missing' : 'Price missing'}
        />
      ) : (
        <AppText variant="smallStrong">{formatCents(line.amountCents, currency)}</AppText>
      )}
    </Row>
  );
}

function ReportLines({ lines, currency }: LineGroup) {
  const navigation = useStackNavigation();
  const [{ kind, reportId, reportNumber, visitDate, machineQr, userName }] = lines;
  return (
    <>
      <ListRow
        title={`Report ${reportNumber}`}
        subtitle={joinNonEmpty([formatDate(visitDate), machineQr, userName])}
        trailing={
          kind !== 'charge' && (
            <StatusPill tone="accent" icon="undo" label={LINE_KIND_NAMES[kind]} />
          )
        }
        onPress={() => navigation.push('ReportDetail', { reportId })}
      />
      <Column gap="sm" style={styles.lines}>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} currency={currency} />
        ))}
      </Column>
    </>
  );
}

interface StatementLinesProps extends Pick<CardListProps<LineGroup>, 'header' | 'emptyContent'> {
  groups: LineGroup[];
}

/** Lists lines under the signed report that each belongs to. */
export function StatementLines({ groups, ...listProps }: StatementLinesProps) {
  const reportGroups = groups.flatMap(({ currency, lines }) =>
    [...groupBy(lines, line => line.reportId).values()].map(reportLines => ({
      currency,
      lines: reportLines,
    })),
  );
  return (
    <CardList
      {...listProps}
      items={reportGroups}
      getKey={({ currency, lines }) => `${lines[0].reportId}/${currency}`}
      renderItem={group => <ReportLines {...group} />}
    />
  );
}

export function StatementTotalCard({ content }: { content: StatementContent }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText variant="title">{content.customerName}</AppText>
        <AppText variant="title">{formatCents(content.totalCents, content.currency)}</AppText>
      </Row>
      <Column gap="xs">
        <KeyValueRow label="Customer number" value={content.customerNumber} />
        <KeyValueRow label="Address" value={content.customerAddress} />
        <KeyValueRow label="Reports" value={formatNumber(content.reportCount)} />
        <KeyValueRow label="Units sold, not charged" value={formatNumber(content.unitsSold)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
