/** Refuses the whole file. `message` is written for the app's users. */
export class ImportFileError extends Error {}

/** Skips one row. `message` is written for the app's users. */
export class InvalidRowError extends Error {}

const MAX_QUOTED_LENGTH = 60;

/** Quotes a cell's text for a message. */
export function quoteText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_QUOTED_LENGTH
    ? `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…”`
    : `“${text}”`;
}
