import type { ScreenProps } from '../../../core/navigation/routes';
import { formatCount } from '../../../domain/common/numberFormat';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { Page, PageToolbar } from '../../../shared/components/layout/Page';
import { AuditTrail } from '../components/AuditTrail';
import { OpenFlagList } from '../components/OpenFlagList';
import { useOpenFlags } from '../data/useOpenFlags';

const VIEWS = [
  { value: 'items', label: 'Open items' },
  { value: 'audit', label: 'Audit trail' },
] as const;

export function AttentionScreen({ route, navigation }: ScreenProps<'Attention'>) {
  const view = route.params?.view === 'audit' ? 'audit' : 'items';
  const { openFlags } = useOpenFlags();
  return (
    <Page
      level="section"
      title="Needs attention"
      subtitle={openFlags ? formatCount(openFlags.length, 'open item') : ' '}
    >
      <PageToolbar>
        <SegmentedControl
          label="View"
          segments={VIEWS}
          value={view}
          onChange={value => navigation.setParams({ view: value })}
        />
      </PageToolbar>
      {view === 'items' ? <OpenFlagList /> : <AuditTrail />}
    </Page>
  );
}
