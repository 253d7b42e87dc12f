import { roundCellNumber } from '../export/exportTable';
import type { EntityType } from '../masterData/entityTypes';
import type { ColumnMapping } from '../requests/importMasterData';
import { InvalidRowError, quoteText } from './importErrors';
import { listImportFields, type FieldDefinition } from './importFields';
import { inferDecimalMark, parseNumberCandidates } from './numberParsing';
import type { FieldValue, FieldValues } from './recordValues';
import { countFilledCells, getCell, type SheetCell, type SheetRow } from './sheet';
import type { SourceTable } from './sourceTable';

const TRUE_PATTERN = /^(yes|y|ja|j|true|wahr|1|active|aktiv)$/i;
const FALSE_PATTERN = /^(no|n|nein|false|falsch|0|inactive|inaktiv|deactivated|deaktiviert)$/i;

/** A formula's error value in English or German Excel, such as "#N/A" or "#BEZUG!". */
const FORMULA_ERROR_PATTERN = /^#(N\/A|NV|[A-Z/0]+[!?])$/;

/** What Excel saves to CSV for a long number, such as "5.60225E+19". */
const SHORTENED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d\d$/;

const TOTAL_LABEL_PATTERN = /^((sub|grand )?totals?|sum|(zwischen|gesamt)?summe|gesamt):?$/i;

/** Converts a non-empty cell. */
type CellParser = (cell: SheetCell) => FieldValue;

function parseText({ text, number }: SheetCell, label: string): string {
  // "1.10" and "1.1" are the same number, so the original text is unknown.
  if (number !== undefined && !Number.isInteger(number)) {
    throw new InvalidRowError(
      `${label}: Excel stored this value as the number ${text}. Format the column as text and enter it again.`,
    );
  }
  if (SHORTENED_NUMBER_PATTERN.test(text)) {
    throw new InvalidRowError(
      `${label}: Excel shortened this value to ${quoteText(text)}. Format the column as text and enter it again.`,
    );
  }
  return text;
}

function parseBoolean({ text }: SheetCell, label: string): boolean {
  if (!TRUE_PATTERN.test(text) && !FALSE_PATTERN.test(text)) {
    throw new InvalidRowError(`${label}: Write Yes or No instead of ${quoteText(text)}.`);
  }
  return TRUE_PATTERN.test(text);
}

function createNumberParser(field: FieldDefinition, columnCells: SheetCell[]): CellParser {
  const textCells = columnCells.filter(cell => cell.number === undefined);
  const decimalMark =
    field.valueType === 'decimal' ? inferDecimalMark(textCells.map(cell => cell.text)) : null;

  return ({ text, number }) => {
    const candidates = number === undefined ? parseNumberCandidates(text, decimalMark) : [number];
    if (candidates.length === 0) {
      throw new InvalidRowError(`${field.label}: ${quoteText(text)} is not a number.`);
    }
    // In a column of whole numbers, the mark in "1.234" can only separate thousands.
    const value = Math.max(...candidates);
    if (candidates.length > 1 && field.valueType === 'decimal') {
      throw new InvalidRowError(
        `${field.label}: ${quoteText(text)} is ambiguous. Write ${value} if it has a thousands separator, or ${Math.min(...candidates).toFixed(4)} if it has decimals.`,
      );
    }
    return roundCellNumber(value);
  };
}

function createCellParser(field: FieldDefinition, columnCells: SheetCell[]): CellParser {
  switch (field.valueType) {
    case 'text':
      return cell => parseText(cell, field.label);
    case 'boolean':
      return cell => parseBoolean(cell, field.label);
    case 'decimal':
    case 'integer':
      return createNumberParser(field, columnCells);
  }
}

function assertCellIsReadable({ text, problem }: SheetCell, label: string): void {
  if (problem) {
    throw new InvalidRowError(`${label}: ${problem}`);
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new InvalidRowError(`${label}: The cell holds the formula error ${text}.`);
  }
}

function isTotalRow(values: FieldValues): boolean {
  const texts = Object.values(values).filter(value => typeof value === 'string');
  const hasNumber = Object.values(values).some(value => typeof value === 'number');
  return hasNumber && texts.length === 1 && TOTAL_LABEL_PATTERN.test(texts[0]);
}

/** Returns a function that converts a row of `table` to field values or throws InvalidRowError. */
export function createRowReader(
  table: SourceTable,
  entityType: EntityType,
  columnMapping: ColumnMapping,
) {
  const columns = listImportFields(entityType)
    .filter(field => field.name in columnMapping)
    .map(field => {
      const columnIndex = columnMapping[field.name];
      const columnCells = table.rows.map(row => getCell(row, columnIndex));
      return { field, columnIndex, parseCell: createCellParser(field, columnCells) };
    });

  return function readRow(row: SheetRow): FieldValues {
    // An unquoted separator in a CSV value shifts every later value by one column.
    if (countFilledCells(row.cells.slice(table.headers.length)) > 0) {
      throw new InvalidRowError(
        'This row has more values than there are column headings. Put quotation marks around a value that contains the separator.',
      );
    }
    const values: FieldValues = {};
    for (const { field, columnIndex, parseCell } of columns) {
      const cell = getCell(row, columnIndex);
      assertCellIsReadable(cell, field.label);
      values[field.name] = cell.text === '' ? null : parseCell(cell);
    }
    if (isTotalRow(values)) {
      throw new InvalidRowError('This row holds a total, so it is left out.');
    }
    return values;
  };
}
