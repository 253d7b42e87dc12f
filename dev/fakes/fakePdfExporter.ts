import type { PdfDocument, PdfExporter } from '../../src/core/services/fileServices';

export interface FakePdfExporter extends PdfExporter {
  exportedDocuments: PdfDocument[];
}

export function createFakePdfExporter(): FakePdfExporter {
  const exportedDocuments: PdfDocument[] = [];
  return {
    exportedDocuments,
    async exportPdf(document) {
      exportedDocuments.push(document);
    },
  };
}
