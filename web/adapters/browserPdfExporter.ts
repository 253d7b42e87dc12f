import type { PdfExporter } from '../../src/core/services/fileServices';

const PRINT_FRAME_ID = 'print-frame';

/** The frame stays until the next export, because `print` does not block in every browser. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  // Without "allow-scripts", nothing in the document can execute.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise(resolve => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

export const browserPdfExporter: PdfExporter = {
  async exportPdf({ baseName, html }) {
    const { contentWindow } = await loadPrintFrame(html);
    if (!contentWindow) {
      throw new Error(`The print frame for baseName "${baseName}" is detached`);
    }
    // Browsers propose either the page's or the frame's title as the file name.
    const pageTitle = document.title;
    document.title = baseName;
    contentWindow.document.title = baseName;
    contentWindow.print();
    document.title = pageTitle;
  },
};
