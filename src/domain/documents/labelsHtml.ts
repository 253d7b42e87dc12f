import { create as createQrCode } from 'qrcode';
import type { Machine } from '../masterData/machine';
import { renderDocument } from './documentLayout';
import { html, type Markup } from './html';

export const LABELS_PER_SHEET = 14;

/** ISO/IEC 18004 requires a light margin of four modules. */
const QUIET_ZONE_MODULES = 4;

const MAX_CODE_FONT_SIZE_PT = 16;
/** The area of the code's text box, less what line breaks waste, in square points. */
const CODE_AREA = 5600;

/** 2 × 7 labels of 99.1 × 38.1 mm, as on Avery L7163. */
const LABEL_STYLES = `
  @page { size: A4; margin: 0; }
  .sheet {
    display: grid; grid-template-columns: 99.1mm 99.1mm; grid-auto-rows: 38.1mm;
    column-gap: 2.5mm; padding: 15.15mm 0 0 4.65mm;
  }
  .sheet + .sheet { break-before: page; }
  .label { display: flex; align-items: center; gap: 1mm; padding: 2mm 4mm 2mm 2mm; overflow: hidden; }
  .label svg { flex: none; width: 34mm; height: 34mm; }
  .label div { min-width: 0; }
  .label p {
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
    overflow: hidden; font-size: 8.5pt; line-height: 1.15;
  }
  .label code { display: block; margin: 1mm 0; font-weight: 700; line-height: 1.1; word-break: break-all; }
`;

type LabelMachine = Pick<Machine, 'qrCode' | 'model'>;

function renderQrCode(text: string): Markup {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'M' }).modules;
  let pathData = '';
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const darkRun of rowBits.matchAll(/1+/g)) {
      pathData += `M${darkRun.index} ${rowIndex}h${darkRun[0].length}v1H${darkRun.index}z`;
    }
  }
  const origin = -QUIET_ZONE_MODULES;
  const extent = size + 2 * QUIET_ZONE_MODULES;
  return html`<svg viewBox="${origin} ${origin} ${extent} ${extent}" shape-rendering="crispEdges">
    <path d="${pathData}" />
  </svg>`;
}

/** The code is typed when a scan fails, so it shrinks to fit and is never truncated. */
function getCodeFontSize(qrCode: string): string {
  const fittingSize = Math.sqrt(CODE_AREA / qrCode.length);
  return `${Math.min(MAX_CODE_FONT_SIZE_PT, fittingSize).toFixed(1)}pt`;
}

function renderLabel(companyName: string, { qrCode, model }: LabelMachine): Markup {
  return html`<div class="label">
    ${renderQrCode(qrCode)}
    <div>
      <p><strong>${companyName}</strong></p>
      <code style="font-size: ${getCodeFontSize(qrCode)}">${qrCode}</code>
      <p>${model}</p>
    </div>
  </div>`;
}

interface LabelsDocument {
  companyName: string;
  machines: readonly LabelMachine[];
}

export function renderLabelsHtml({ companyName, machines }: LabelsDocument): string {
  const labels = machines.map(machine => renderLabel(companyName, machine));
  const sheets: Markup[] = [];
  for (let index = 0; index < labels.length; index += LABELS_PER_SHEET) {
    sheets.push(html`<div class="sheet">${labels.slice(index, index + LABELS_PER_SHEET)}</div>`);
  }
  return renderDocument('Machine labels', LABEL_STYLES, sheets);
}
