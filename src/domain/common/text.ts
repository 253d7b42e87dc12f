import { z } from 'zod';

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/**
 * Trims `text`, converts it to NFC and removes lone surrogates. A length limit can cut an emoji
 * in half, and a lone surrogate has no UTF-8 encoding to hash or store.
 */
export function normalizeText(text: string): string {
  return text
    .replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : ''))
    .normalize('NFC')
    .trim();
}

/** Returns `text` in lower case without diacritics, for searching and sorting. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

/** Returns a predicate that accepts a search key containing every word of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = createSearchKey(query).split(/\s+/).filter(Boolean);
  return searchKey => words.every(word => searchKey.includes(word));
}

/** Compares by code unit. Hermes constructs a collator on every `localeCompare` call. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function joinNonEmpty(parts: (string | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

function createLimitedTextSchema(maxLength: number) {
  return z.string().overwrite(normalizeText).max(maxLength, `Use at most ${maxLength} characters`);
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string) {
  return createLimitedTextSchema(maxLength).min(1, requiredMessage);
}

/** Empty and absent values parse to null. */
export function createOptionalTextSchema(maxLength: number) {
  return createLimitedTextSchema(maxLength)
    .nullish()
    .transform(text => text || null);
}
