import { html, Markup, type HtmlValue } from './html';
import { LOGO_SVG } from './logo';

const BASE_STYLES = `
  :root {
    --text: #2b1810; --secondary: #6b5b52; --accent: #9a4718; --error: #b3261e;
    --border: #e0d2c5; --tint: #f7efe8;
    color-scheme: only light;
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    background: #fff; color: var(--text); overflow-wrap: anywhere;
    font: 10pt/1.35 -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  svg, img { display: block; }
  code { font-family: Menlo, Consolas, 'Roboto Mono', 'Liberation Mono', monospace; }
  .secondary { color: var(--secondary); }
`;

/**
 * The phone's PDF converters add no margins. The side margins are padding, which every converter
 * applies. The empty margin boxes replace the browser's own header and footer.
 */
export const LETTER_STYLES = `
  @page {
    size: A4; margin: 14mm 0;
    @top-center { content: ''; }
    @bottom-center { content: ''; }
  }
  body { padding: 0 16mm 0 20mm; }
  header { display: flex; gap: 4mm; padding-bottom: 4mm; border-bottom: 1.5pt solid var(--text); }
  header svg { flex: none; width: 13mm; height: 13mm; }
  header strong { display: block; font-size: 14pt; line-height: 1.25; }
  .issuer { flex: 1; }
  .reference { text-align: right; white-space: nowrap; }
  .multiline { white-space: pre-wrap; }
  h1, h2, thead th {
    color: var(--accent); font-size: 8pt; font-weight: 700;
    letter-spacing: 0.06em; text-transform: uppercase;
  }
  h1, h2 { margin-bottom: 1.2mm; break-after: avoid; }
  section { margin-top: 6mm; }
  .columns { display: flex; gap: 8mm; break-inside: avoid; }
  .columns > * { flex: 1; min-width: 0; }
  .name { font-size: 11.5pt; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 1.3mm 0; border-bottom: 0.5pt solid var(--border); text-align: left; vertical-align: top; }
  .number { padding-left: 5mm; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  footer { margin-top: 6mm; color: var(--secondary); font-size: 8pt; break-inside: avoid; }
`;

interface Letterhead {
  companyName: string;
  companyAddress: string | null;
  documentType: string;
  documentNumber: string;
}

export function renderLetterhead(letterhead: Letterhead): Markup {
  return html`<header>
    ${new Markup(LOGO_SVG)}
    <div class="issuer">
      <strong>${letterhead.companyName}</strong>
      <span class="secondary multiline">${letterhead.companyAddress}</span>
    </div>
    <div class="reference">
      <h1>${letterhead.documentType}</h1>
      <strong>${letterhead.documentNumber}</strong>
    </div>
  </header>`;
}

/** Renders a heading, a name in bold and one line for each present detail. */
export function renderNamedBlock(heading: string, name: string, details: HtmlValue[]): Markup {
  return html`<div>
    <h2>${heading}</h2>
    <p class="name">${name}</p>
    ${details.map(detail => detail && html`<p class="secondary">${detail}</p>`)}
  </div>`;
}

/** Android's PDF converter enables scripts and file access, so the policy forbids both. */
export function renderDocument(title: string, styles: string, body: HtmlValue): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${new Markup(`<style>${BASE_STYLES}${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
