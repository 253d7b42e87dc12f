import { useCallable } from '../../../core/firebase/useCallable';
import { formatStatementTotals } from '../../../domain/billing/statementTotals';
import type { StatementContent } from '../../../domain/billing/statement';
import { formatCount } from '../../../domain/common/numberFormat';
import {
  CREATE_STATEMENT_TIMEOUT_MS,
  type CreateStatementRequest,
  type CreateStatementResponse,
} from '../../../domain/requests/createStatement';
import { useConfirmation } from '../../../shared/feedback/ConfirmationProvider';
import { useSnackbar } from '../../../shared/feedback/SnackbarProvider';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';

/** Confirms the previewed `contents`, creates the statements and passes their ids to `onCreated`. */
export function useStatementCreation(
  request: CreateStatementRequest,
  contents: StatementContent[],
  onCreated: (statementIds: string[]) => void,
) {
  const createStatement = useCallable<CreateStatementRequest, CreateStatementResponse>(
    'createStatement',
    CREATE_STATEMENT_TIMEOUT_MS,
  );
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title:
        contents.length === 1
          ? `Bill ${contents[0].customerName}?`
          : `Create ${formatCount(contents.length, 'statement')}?`,
      message: `${formatStatementTotals(contents)} in total. A statement is numbered and can’t be changed afterwards.`,
      confirmLabel: 'Create',
    });
    if (!isConfirmed) {
      return;
    }
    const reportIds = contents.flatMap(content => content.lines.map(line => line.reportId));
    const { statements } = await createStatement({
      ...request,
      previewedReportIds: [...new Set(reportIds)],
    });
    if (statements.length === 0) {
      showSnackbar('Someone else has just billed these reports.');
    } else {
      onCreated(statements.map(statement => statement.id));
    }
  });
}
