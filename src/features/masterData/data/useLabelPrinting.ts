import { useServices } from '../../../core/services/servicesContext';
import { sortByText } from '../../../domain/common/sorting';
import { renderLabelsHtml } from '../../../domain/documents/labelsHtml';
import type { Machine } from '../../../domain/masterData/machine';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { useProfile } from '../../session/data/sessionContext';

export function useLabelPrinting() {
  const { pdfExporter } = useServices();
  const companyName = useProfile().company.name;
  return useAsyncAction(async (machines: readonly Machine[]) => {
    const html = renderLabelsHtml({
      companyName,
      machines: sortByText(machines, machine => machine.qrCode),
    });
    await pdfExporter.exportPdf({ baseName: 'machine-labels', html });
  });
}
