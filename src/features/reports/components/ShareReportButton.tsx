import { useState } from 'react';
import { readMediaDataUri } from '../../../core/media/readMediaFile';
import type { AppServices } from '../../../core/services/appServices';
import { useServices } from '../../../core/services/servicesContext';
import { renderReportHtml } from '../../../domain/documents/reportHtml';
import { buildReportTables } from '../../../domain/export/reportTables';
import { listMediaPaths } from '../../../domain/reports/mediaPaths';
import type { Report } from '../../../domain/reports/report';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { Button } from '../../../shared/components/basic/Button';
import { Row } from '../../../shared/components/layout/Flex';
import { Sheet, SheetBody } from '../../../shared/components/overlays/Sheet';
import { useWindowSize } from '../../../shared/design/windowSize';
import { shareTables } from '../../../shared/export/shareTables';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import type { ReportRecord } from '../data/useReportRecord';

async function loadImageUris(
  services: AppServices,
  report: Report,
): Promise<Record<string, string | null>> {
  const entries = await Promise.all(
    listMediaPaths(report).map(async path => [path, await readMediaDataUri(services, path)]),
  );
  return Object.fromEntries(entries);
}

export function ShareReportButton({ row, report, summary }: ReportRecord & { report: Report }) {
  const services = useServices();
  const { isWide } = useWindowSize();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const baseName = `report-${getReportNumber(report)}`;
  const closeSheet = () => setIsSheetOpen(false);

  async function sharePdf() {
    const html = renderReportHtml({
      report,
      state: summary,
      imageUris: await loadImageUris(services, report),
    });
    await services.pdfExporter.exportPdf({ baseName, html });
  }

  const pdfSharing = useAsyncAction(() => sharePdf().finally(closeSheet));
  const csvSharing = useAsyncAction(() =>
    shareTables(services, baseName, 'csv', buildReportTables([{ row, texts: report }])).finally(
      closeSheet,
    ),
  );
  const formatButtons = (
    <Row>
      <Button
        isExpanded={!isWide}
        variant="secondary"
        icon="table"
        label="CSV"
        isBusy={csvSharing.isRunning}
        onPress={csvSharing.runAction}
      />
      <Button
        isExpanded={!isWide}
        icon="file-document-outline"
        label="PDF"
        isBusy={pdfSharing.isRunning}
        onPress={pdfSharing.runAction}
      />
    </Row>
  );

  if (isWide) {
    return formatButtons;
  }
  return (
    <>
      <Button
        isExpanded
        icon="share-variant-outline"
        label="Share"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Share report" onClose={closeSheet}>
          <SheetBody>{formatButtons}</SheetBody>
        </Sheet>
      )}
    </>
  );
}
