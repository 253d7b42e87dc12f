import { createHash } from 'node:crypto';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { hashText } from '../../../src/domain/common/sha256';
import type { MediaLocation, MediaRefusal } from '../../../src/domain/media/mediaProtocol';
import { getDatabase, type DocumentWriter } from '../common/database';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTE_LENGTH = 900_000;

export class MediaRefusalError extends Error {
  readonly refusal: MediaRefusal;

  constructor(refusal: MediaRefusal, message: string) {
    super(message);
    this.name = 'MediaRefusalError';
    this.refusal = refusal;
  }
}

/** A document id cannot contain "/", so the id is the hash of `path`. */
function getFileReference(path: string): DocumentReference {
  return getDatabase().collection('mediaFiles').doc(hashText(path));
}

function listChunkReferences(fileId: string, chunkCount: number): DocumentReference[] {
  const chunks = getDatabase().collection('mediaChunks');
  return Array.from({ length: chunkCount }, (_, index) => chunks.doc(`${fileId}_${index}`));
}

/** Writes a new file's metadata and chunks, without any check. */
export function writeMediaFile(
  writer: DocumentWriter,
  location: MediaLocation,
  bytes: Buffer,
): void {
  const fileReference = getFileReference(location.path);
  const chunkCount = Math.ceil(bytes.byteLength / CHUNK_BYTE_LENGTH);
  writer.create(fileReference, {
    ...location,
    schemaVersion: 1,
    sha256: hashBytes(bytes),
    byteLength: bytes.byteLength,
    chunkCount,
    createdAt: FieldValue.serverTimestamp(),
  });
  listChunkReferences(fileReference.id, chunkCount).forEach((reference, index) => {
    const data = bytes.subarray(index * CHUNK_BYTE_LENGTH, (index + 1) * CHUNK_BYTE_LENGTH);
    writer.create(reference, { companyId: location.companyId, data });
  });
}

function hashBytes(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** `report` is null until the report that owns the directory of `location` is stored. */
async function readFileAndReport(transaction: Transaction, location: MediaLocation) {
  const [file, report] = await transaction.getAll(
    getFileReference(location.path),
    getDatabase().collection('reports').doc(location.reportId),
  );
  return { file, report: report.get('userId') === location.userId ? report : null };
}

export function storeMediaFile(location: MediaLocation, bytes: Buffer): Promise<void> {
  const { path } = location;
  const digest = hashBytes(bytes);
  return getDatabase().runTransaction(async transaction => {
    const { file, report } = await readFileAndReport(transaction, location);
    if (file.get('sha256') === digest) {
      return;
    }
    if (file.exists) {
      throw new MediaRefusalError('conflict', `path ${path} holds other bytes`);
    }
    // Otherwise any image could take the path of a signature that was missing at verification.
    if (report && report.get('fileDigests')?.[path] !== digest) {
      throw new MediaRefusalError(
        'conflict',
        `The stored report seals other bytes for path ${path}`,
      );
    }
    writeMediaFile(transaction, location, bytes);
  });
}

export function readMediaFile({ path }: MediaLocation): Promise<Buffer> {
  return getDatabase().runTransaction(
    async transaction => {
      const file = await transaction.get(getFileReference(path));
      if (!file.exists) {
        throw new MediaRefusalError('notFound', `path ${path} holds no file`);
      }
      const chunkReferences = listChunkReferences(file.id, file.get('chunkCount'));
      const chunks = await transaction.getAll(...chunkReferences);
      return Buffer.concat(chunks.map(chunk => chunk.get('data')));
    },
    { readOnly: true },
  );
}

/** Removing a missing file succeeds, so a retry after a lost response does too. */
export function removeMediaFile(location: MediaLocation): Promise<void> {
  return getDatabase().runTransaction(async transaction => {
    const { file, report } = await readFileAndReport(transaction, location);
    if (report) {
      throw new MediaRefusalError('conflict', `path ${location.path} belongs to a stored report`);
    }
    const chunkReferences = listChunkReferences(file.id, file.get('chunkCount') ?? 0);
    for (const reference of [file.ref, ...chunkReferences]) {
      transaction.delete(reference);
    }
  });
}

/** Maps each of `paths` that holds a file to the SHA-256 of its bytes. `paths` is not empty. */
export async function readStoredDigests(paths: string[]): Promise<Map<string, string>> {
  const files = await getDatabase().getAll(...paths.map(getFileReference));
  return new Map(
    files.filter(file => file.exists).map(file => [file.get('path'), file.get('sha256')]),
  );
}
