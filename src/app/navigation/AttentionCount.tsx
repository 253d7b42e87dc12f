import { formatNumber } from '../../domain/common/numberFormat';
import { useOpenFlags } from '../../features/attention/data/useOpenFlags';
import { StatusPill } from '../../shared/components/basic/StatusPill';

export function AttentionCount() {
  const count = useOpenFlags().openFlags?.length;
  return count ? <StatusPill tone="error" label={formatNumber(count)} /> : null;
}
