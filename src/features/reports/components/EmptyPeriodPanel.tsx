import type { Period, PeriodSelection } from '../../../domain/time/period';
import { Button } from '../../../shared/components/basic/Button';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';

export function EmptyPeriodPanel({
  period,
  onChange,
}: {
  period: Period;
  onChange(selection: PeriodSelection): void;
}) {
  return (
    <MessagePanel
      icon="file-document-outline"
      title="No reports in this period"
      message="Signed reports appear here by themselves."
    >
      {period.preset !== 'last12Months' && (
        <Button
          variant="secondary"
          label="Show the last 12 months"
          onPress={() => onChange({ period: 'last12Months', from: undefined, to: undefined })}
        />
      )}
    </MessagePanel>
  );
}
