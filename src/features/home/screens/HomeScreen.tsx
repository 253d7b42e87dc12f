import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { useToday } from '../../../core/services/clockHooks';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatWeekdayDate } from '../../../domain/time/timeFormat';
import { Button } from '../../../shared/components/basic/Button';
import { ListCard } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { Page, PageScrollView } from '../../../shared/components/layout/Page';
import { Section } from '../../../shared/components/layout/Section';
import { MessagePanel } from '../../../shared/components/states/MessagePanel';
import { SyncBadge } from '../../outbox/components/SyncBadge';
import { selectLocalReportsById } from '../../outbox/data/outboxSelectors';
import { OwnReportRow } from '../../reports/components/OwnReportRow';
import { useOwnReportRows } from '../../reports/data/useOwnReportRows';
import { useProfile } from '../../session/data/sessionContext';
import { DayTotals } from '../components/DayTotals';
import { DraftList } from '../components/DraftList';
import { FinishedReportCard } from '../components/FinishedReportCard';

export function HomeScreen({ route, navigation: { setParams } }: ScreenProps<'Home'>) {
  const navigation = useStackNavigation();
  const today = useToday();
  const [firstName] = useProfile().user.displayName.split(' ');
  const { rows } = useOwnReportRows({ from: today, to: today });
  const finishedReport = useUserSelector(selectLocalReportsById).get(
    route.params?.finishedReportId ?? '',
  );

  return (
    <Page
      level="tab"
      overline={formatWeekdayDate(today)}
      title={`Hello, ${firstName}`}
      actions={<SyncBadge />}
    >
      <PageScrollView>
        <Column gap="sm">
          <Row align="stretch">
            <Button
              isExpanded
              icon="plus"
              label="New report"
              onPress={() => navigation.navigate('CustomerPicker')}
            />
            <Button
              variant="secondary"
              icon="qrcode-scan"
              label="Scan"
              onPress={() => navigation.navigate('ScanMachine')}
            />
          </Row>
          {finishedReport && (
            <FinishedReportCard
              report={finishedReport}
              onDismiss={() => setParams({ finishedReportId: undefined })}
            />
          )}
          <DayTotals rows={rows} />
        </Column>
        <DraftList />
        <Section label="Today">
          <ListCard>
            {rows.map(row => (
              <OwnReportRow key={row.id} row={row} today={today} />
            ))}
            {rows.length === 0 && (
              <MessagePanel
                icon="coffee-outline"
                title="No reports yet today"
                message="Scan a machine to start the first one."
              />
            )}
          </ListCard>
        </Section>
      </PageScrollView>
    </Page>
  );
}
