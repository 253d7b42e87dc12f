import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { getDatabase, type DocumentWriter } from '../../functions/src/common/database';

/** Keeps a commit of reports with photos below the emulator's 4 MiB message limit. */
const ITEMS_PER_COMMIT = 80;

/** Returns a writer that stores `time` wherever the functions request the server's time. */
export function backdateWriter(writer: DocumentWriter, time: number): DocumentWriter {
  function replaceServerTimestamps(data: DocumentData): DocumentData {
    return Object.fromEntries(
      Object.entries(data).map(([fieldName, value]) => [
        fieldName,
        FieldValue.serverTimestamp().isEqual(value) ? Timestamp.fromMillis(time) : value,
      ]),
    );
  }
  return {
    create: (reference, data) => writer.create(reference, replaceServerTimestamps(data)),
    set: (reference, data, options) =>
      writer.set(reference, replaceServerTimestamps(data), options),
  };
}

/** Calls `writeChunk` for consecutive chunks of `items` and commits them in order. */
export async function writeInChunks<Item>(
  items: readonly Item[],
  writeChunk: (batch: WriteBatch, chunk: Item[]) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_COMMIT) {
    const batch = getDatabase().batch();
    writeChunk(batch, items.slice(index, index + ITEMS_PER_COMMIT));
    await batch.commit();
  }
}

export function writeEach<Item>(
  items: readonly Item[],
  writeItem: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  return writeInChunks(items, (writer, chunk) => chunk.forEach(item => writeItem(writer, item)));
}
