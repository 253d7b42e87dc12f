import { useState } from 'react';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { formatVisitStart } from '../../../domain/reports/reportText';
import { CardList } from '../../../shared/components/lists/CardList';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { useWindowSize } from '../../../shared/design/windowSize';
import { useOpenFlags, type OpenFlag } from '../data/useOpenFlags';
import { OpenFlagRow } from './OpenFlagRow';
import { ResolveFlagSheet } from './ResolveFlagSheet';

export function OpenFlagList() {
  const navigation = useStackNavigation();
  const { isWide } = useWindowSize();
  const today = useToday();
  const { openFlags, ...query } = useOpenFlags();
  const [flagToResolve, setFlagToResolve] = useState<OpenFlag | null>(null);
  if (!openFlags) {
    return <PageQueryFallback query={query} />;
  }
  return (
    <>
      <CardList
        items={openFlags}
        getKey={({ summary, flag }) => `${summary.id}/${flag}`}
        renderItem={({ summary, flag }) => (
          <OpenFlagRow
            item={{ summary, flag }}
            subtitle={[
              summary.customerName,
              `${summary.machineQr} · ${formatVisitStart(summary, today)}`,
            ].join(isWide ? ' · ' : '\n')}
            onPress={() => navigation.navigate('ReportDetail', { reportId: summary.id })}
            onResolve={setFlagToResolve}
          />
        )}
        emptyContent={
          <MessagePanel
            icon="check-all"
            tone="success"
            title="Nothing needs attention"
            message="Faults, missing files and unusual readings appear here."
          />
        }
      />
      {flagToResolve && (
        <ResolveFlagSheet {...flagToResolve} onClose={() => setFlagToResolve(null)} />
      )}
    </>
  );
}
