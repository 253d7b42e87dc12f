import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import type { PdfExporter } from '../../services/fileServices';
import { awaitNativeResult } from '../awaitNativeResult';
import { openShareSheet } from './shareSheet';

/** In points. The document's CSS sets the margins; by default iOS would add its own. */
const A4_PAGE = { width: 595, height: 842, padding: 0 };

/** On iOS the library never settles when its web view fails to load. */
const CONVERSION_TIMEOUT_MS = 45_000;

function convertToPdf(html: string): Promise<PDFResult> {
  return awaitNativeResult(
    generatePDF({ html, ...A4_PAGE, bgColor: '#FFFFFF', shouldPrintBackgrounds: true }),
    CONVERSION_TIMEOUT_MS,
    'The PDF took too long to create. Please try again.',
  );
}

export function createNativePdfExporter(): PdfExporter {
  let previousConversion: Promise<unknown> = Promise.resolve();

  /** The library supports one conversion at a time. */
  function enqueueConversion(html: string): Promise<PDFResult> {
    const conversion = Promise.allSettled([previousConversion]).then(() => convertToPdf(html));
    previousConversion = conversion;
    return conversion;
  }

  return {
    async exportPdf({ baseName, html }) {
      const { filePath } = await enqueueConversion(html);
      await openShareSheet({
        fileName: `${baseName}.pdf`,
        mimeType: 'application/pdf',
        createFile: path => moveFile(filePath, path),
      });
    },
  };
}
