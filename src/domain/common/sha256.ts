import { SHA256 } from 'crypto-es';

/** Returns the lower-case hex SHA-256 of the UTF-8 encoding of `text`. */
export function hashText(text: string): string {
  return SHA256(text).toString();
}
