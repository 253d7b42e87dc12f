import { formatCount, formatNumber } from '../../../domain/common/numberFormat';
import { REPORT_FLAG_NAMES } from '../../../domain/reports/reportStatus';
import { Button } from '../../../shared/components/basic/Button';
import { ListRow, type ListRowProps } from '../../../shared/components/lists/ListRow';
import { useWindowSize } from '../../../shared/design/windowSize';
import type { OpenFlag } from '../data/useOpenFlags';

function describeFlag({ flag, summary }: OpenFlag): Partial<ListRowProps> {
  const reading = formatNumber(summary.counterNow);
  switch (flag) {
    case 'powerFault':
      return { icon: 'power-plug-off-outline', tone: 'error', detail: summary.powerNote };
    case 'lightingFault':
      return { icon: 'lightbulb-off-outline', tone: 'error', detail: summary.lightingNote };
    case 'mismatch':
      return { icon: 'shield-alert-outline', tone: 'error', detail: 'It counts in no total.' };
    case 'fileMissing':
      return {
        icon: 'image-off-outline',
        tone: 'warning',
        detail: `${formatCount(summary.missingFilePaths.length, 'file')} never arrived.`,
      };
    case 'counterReset':
      return { icon: 'counter', tone: 'warning', detail: `It now reads ${reading}.` };
    case 'counterBackwards':
      return {
        icon: 'counter',
        tone: 'warning',
        detail: `${reading} is lower than the reading before it.`,
      };
  }
}

interface OpenFlagRowProps extends Pick<ListRowProps, 'subtitle' | 'onPress'> {
  item: OpenFlag;
  onResolve(item: OpenFlag): void;
}

export function OpenFlagRow({ item, onResolve, ...rowProps }: OpenFlagRowProps) {
  const { isWide } = useWindowSize();
  return (
    <ListRow
      title={REPORT_FLAG_NAMES[item.flag]}
      action={
        <Button
          variant={isWide ? 'secondary' : 'link'}
          label="Resolve"
          accessibilityLabel={`Resolve: ${REPORT_FLAG_NAMES[item.flag]}, ${item.summary.machineQr}`}
          onPress={() => onResolve(item)}
        />
      }
      {...describeFlag(item)}
      {...rowProps}
    />
  );
}
