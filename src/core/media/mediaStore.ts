import type { MediaContentType } from '../../domain/reports/mediaPaths';

export interface MediaFile {
  contentType: MediaContentType;
  base64: string;
}

/**
 * - `unavailable`: no valid response; a retry can succeed.
 * - `forbidden`: this user has no access now; a retry can succeed after reactivation.
 * - `conflict`: `path` holds other bytes, or belongs to a stored report and cannot be removed.
 * - `invalid`: the path, type or size is never accepted.
 * - `notFound`: `path` holds no file.
 */
export type MediaErrorCode = 'unavailable' | 'forbidden' | 'conflict' | 'invalid' | 'notFound';

export class MediaStoreError extends Error {
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode, message: string) {
    super(message);
    this.name = 'MediaStoreError';
    this.code = code;
  }
}

/** Remote storage for photos and signatures. Every method rejects with `MediaStoreError`. */
export interface MediaStore {
  /** Returns the file's URL. Repeating a call with identical bytes succeeds. */
  put(path: string, file: MediaFile): Promise<string>;
  get(path: string): Promise<MediaFile>;
  remove(path: string): Promise<void>;
}
