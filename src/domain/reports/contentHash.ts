import canonicalize from 'canonicalize';
import { hashText } from '../common/sha256';
import { encodeTimestamps } from '../common/timestampFields';
import { reportContentSchema, type Report, type ReportContent } from './report';

const UNHASHED_FIELD_NAMES = ['status', 'serverCreatedAt', 'contentHash'];

/** Returns the SHA-256 of the RFC 8785 canonical JSON of `report`, with ISO 8601 timestamps. */
export function calculateContentHash(report: ReportContent): string {
  const hashedFields = encodeTimestamps(report, epochMs => new Date(epochMs).toISOString());
  for (const fieldName of UNHASHED_FIELD_NAMES) {
    delete hashedFields[fieldName];
  }
  return hashText(canonicalize(hashedFields) as string);
}

/** Throws a ZodError when `content` violates `reportContentSchema`. */
export function sealReport(content: ReportContent): Report {
  const validContent = reportContentSchema.parse(content);
  return {
    ...validContent,
    status: 'sealed',
    serverCreatedAt: null,
    contentHash: calculateContentHash(validContent),
  };
}
