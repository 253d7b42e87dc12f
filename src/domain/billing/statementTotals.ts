import { groupBy } from '../common/groupBy';
import { formatCents } from '../common/numberFormat';
import { sumBy } from '../common/sumBy';
import type { StatementPreview } from './billingPreview';
import type { StatementContent } from './statement';

/** Returns the contents that become statements. */
export function listBillableContents(previews: readonly StatementPreview[]): StatementContent[] {
  return previews.map(preview => preview.content).filter(content => content.lines.length > 0);
}

/** "€120.00 + CHF 80.00": currencies are never added together. */
export function formatStatementTotals(contents: readonly StatementContent[]): string {
  return [...groupBy(contents, content => content.currency)]
    .map(([currency, group]) =>
      formatCents(
        sumBy(group, content => content.totalCents),
        currency,
      ),
    )
    .join(' + ');
}
