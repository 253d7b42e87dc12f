import { useQuery } from '@tanstack/react-query';
import { isPermissionError } from '../../../core/errors/userMessage';
import type { ScreenProps } from '../../../core/navigation/routes';
import { formatDate } from '../../../domain/time/timeFormat';
import { Page } from '../../../shared/components/layout/Page';
import { NotFoundPage } from '../../../shared/components/states/NotFoundPage';
import { PageQueryFallback } from '../../../shared/components/states/QueryFallback';
import { StatementExportButtons } from '../components/StatementExportButtons';
import { StatementLines, StatementTotalCard } from '../components/StatementLines';
import { useStatementReader } from '../data/useStatementReader';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const readStatements = useStatementReader();
  const statementIds = [route.params.statementId];
  const query = useQuery({
    queryKey: ['statements', statementIds],
    queryFn: () => readStatements(statementIds),
    staleTime: Infinity,
  });
  const statement = query.data?.at(0);

  if (query.data?.length === 0 || isPermissionError(query.error)) {
    return <NotFoundPage entityName="Statement" />;
  }
  if (!statement) {
    return (
      <Page hasMaxWidth title="Statement">
        <PageQueryFallback query={query} />
      </Page>
    );
  }
  return (
    <Page
      hasMaxWidth
      title={statement.statementNumber}
      subtitle={`Statement of ${formatDate(statement.issueDate)}`}
      actions={
        <StatementExportButtons
          baseName={`statement-${statement.statementNumber}`}
          statements={[statement]}
        />
      }
    >
      <StatementLines groups={[statement]} header={<StatementTotalCard content={statement} />} />
    </Page>
  );
}
