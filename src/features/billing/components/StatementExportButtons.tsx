import { useServices } from '../../../core/services/servicesContext';
import type { BillingStatement } from '../../../domain/billing/statement';
import { buildStatementTable } from '../../../domain/billing/statementTable';
import { renderStatementsHtml } from '../../../domain/documents/statementsHtml';
import { HeaderButton } from '../../../shared/components/layout/HeaderButton';
import { ExportButtons } from '../../../shared/export/ExportButtons';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';

interface StatementExportButtonsProps {
  baseName: string;
  statements: readonly BillingStatement[];
}

export function StatementExportButtons({ baseName, statements }: StatementExportButtonsProps) {
  const { pdfExporter } = useServices();
  const isDisabled = statements.length === 0;
  const pdfExport = useAsyncAction(async () =>
    pdfExporter.exportPdf({ baseName, html: renderStatementsHtml(statements) }),
  );
  return (
    <>
      <ExportButtons
        baseName={baseName}
        isDisabled={isDisabled}
        buildTables={() => [buildStatementTable(statements)]}
      />
      <HeaderButton
        icon="printer-outline"
        label="PDF"
        isDisabled={isDisabled}
        isBusy={pdfExport.isRunning}
        onPress={pdfExport.runAction}
      />
    </>
  );
}
