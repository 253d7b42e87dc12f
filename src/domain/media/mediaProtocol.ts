import { documentIdSchema } from '../common/documentId';
import { getMediaContentType, MAX_MEDIA_BYTES } from '../reports/mediaPaths';

/**
 * Every response of the media endpoint has this header, with "ok", "unauthenticated" or a
 * `MediaRefusal`. A response without it comes from a proxy or a captive portal, whatever its status.
 */
export const MEDIA_RESULT_HEADER = 'Brewslip-Media-Result';

/** "unauthenticated" is not among them: a token can expire in transit, so the client retries. */
export const MEDIA_REFUSALS = ['forbidden', 'conflict', 'invalid', 'notFound'] as const;

export type MediaRefusal = (typeof MEDIA_REFUSALS)[number];

export interface MediaLocation {
  path: string;
  companyId: string;
  userId: string;
  reportId: string;
}

const FILE_NAME_PATTERN = /^[\w-]{1,120}\.(jpg|png)$/;
const JPEG_MAGIC_BYTES = [0xff, 0xd8, 0xff];
const PNG_MAGIC_BYTES = [0x89, 0x50, 0x4e, 0x47];

/** Returns null unless `path` is "{companyId}/{userId}/{reportId}/{name}.jpg" or ".png". */
export function parseMediaPath(path: string): MediaLocation | null {
  const segments = path.split('/');
  const [companyId, userId, reportId, fileName] = segments;
  const isValid =
    segments.length === 4 &&
    [companyId, userId, reportId].every(id => documentIdSchema.safeParse(id).success) &&
    FILE_NAME_PATTERN.test(fileName);
  return isValid ? { path, companyId, userId, reportId } : null;
}

/** Returns the reason why `bytes` can never be stored at `path`, or null. */
export function findUploadProblem(
  path: string,
  contentType: string | undefined,
  bytes: Uint8Array,
): string | null {
  if (contentType !== getMediaContentType(path)) {
    return `contentType ${contentType} does not match the extension of path ${path}`;
  }
  if (bytes.byteLength > MAX_MEDIA_BYTES) {
    return `byteLength ${bytes.byteLength} exceeds MAX_MEDIA_BYTES (${MAX_MEDIA_BYTES})`;
  }
  const isImage = [JPEG_MAGIC_BYTES, PNG_MAGIC_BYTES].some(magicBytes =>
    magicBytes.every((byte, index) => bytes[index] === byte),
  );
  return isImage ? null : `The bytes for path ${path} are neither JPEG nor PNG`;
}
