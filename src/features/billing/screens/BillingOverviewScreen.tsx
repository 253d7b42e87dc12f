import type { ScreenProps } from '../../../core/navigation/routes';
import { SegmentedControl } from '../../../shared/components/inputs/SegmentedControl';
import { StatementListPage } from '../components/StatementListPage';
import { UnbilledPage } from '../components/UnbilledPage';

const VIEWS = [
  { value: 'unbilled', label: 'Not billed' },
  { value: 'statements', label: 'Statements' },
] as const;

export function BillingOverviewScreen(props: ScreenProps<'Billing'>) {
  const view = props.route.params?.view === 'statements' ? 'statements' : 'unbilled';
  const viewControl = (
    <SegmentedControl
      label="View"
      segments={VIEWS}
      value={view}
      onChange={value => props.navigation.setParams({ view: value })}
    />
  );
  const BillingPage = view === 'unbilled' ? UnbilledPage : StatementListPage;
  return <BillingPage {...props} viewControl={viewControl} />;
}
