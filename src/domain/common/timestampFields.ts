// A top-level field named "at" or "…At" is epoch milliseconds in code and a Timestamp in
// Firestore. The client SDK and the Admin SDK have separate Timestamp classes, so the conversion
// is structural.

type DocumentFields = Record<string, unknown>;

function mapTimestampFields(record: object, convert: (value: unknown) => unknown): DocumentFields {
  const fields: DocumentFields = { ...record };
  for (const fieldName of Object.keys(fields)) {
    if (fieldName === 'at' || fieldName.endsWith('At')) {
      fields[fieldName] = convert(fields[fieldName]);
    }
  }
  return fields;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value
    ? typeof value.toMillis === 'function'
    : false;
}

export function encodeTimestamps(
  record: object,
  encodeTime: (epochMs: number) => unknown,
): DocumentFields {
  return mapTimestampFields(record, value =>
    typeof value === 'number' ? encodeTime(value) : value,
  );
}

export function decodeTimestamps(documentData: object): DocumentFields {
  return mapTimestampFields(documentData, value =>
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  );
}
