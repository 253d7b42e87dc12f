import type { EntityType } from '../masterData/entityTypes';
import { createColumnRecognizer } from './columnRecognition';
import { countFilledCells, type Sheet } from './sheet';

/** The header is among this many first non-empty rows, below any titles. */
export const HEADER_SEARCH_ROW_COUNT = 30;

interface HeaderCandidate {
  sheetIndex: number;
  rowIndex: number;
  recognizedCount: number;
  filledCount: number;
}

function listCandidates(sheets: readonly Sheet[], entityType: EntityType): HeaderCandidate[] {
  const recognizeColumns = createColumnRecognizer(entityType);
  return sheets.flatMap((sheet, sheetIndex) =>
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, rowIndex) => ({
      sheetIndex,
      rowIndex,
      recognizedCount: Object.keys(recognizeColumns(cells.map(cell => cell.text))).length,
      filledCount: countFilledCells(cells),
    })),
  );
}

/** Prefers more recognised headers, then more cells, then the earlier row. */
function selectBestCandidate(candidates: readonly HeaderCandidate[]): HeaderCandidate | undefined {
  return [...candidates].sort(
    (first, second) =>
      second.recognizedCount - first.recognizedCount || second.filledCount - first.filledCount,
  )[0];
}

/** Returns the index of the sheet whose header fits `entityType` best. */
export function findSheetIndex(sheets: readonly Sheet[], entityType: EntityType): number {
  return selectBestCandidate(listCandidates(sheets, entityType))?.sheetIndex ?? 0;
}

/** Returns the index of the header in `sheet.rows`. */
export function findHeaderIndex(sheet: Sheet, entityType: EntityType): number {
  const candidates = listCandidates([sheet], entityType);
  const best = selectBestCandidate(candidates);
  if (!best) {
    return 0;
  }
  // A single recognised cell can be a value, such as "active", below a header of unknown names.
  if (best.recognizedCount === 1 && best.filledCount > 1) {
    return candidates.findIndex(candidate => candidate.filledCount >= best.filledCount);
  }
  return best.rowIndex;
}
