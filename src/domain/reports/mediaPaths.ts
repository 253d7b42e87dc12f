import type { ReportContent } from './report';

export const MAX_MEDIA_BYTES = 3 * 1024 * 1024;

export type MediaContentType = 'image/jpeg' | 'image/png';

type ReportIdentity = Pick<ReportContent, 'id' | 'companyId' | 'userId'>;

export function getReportDirectory({ companyId, userId, id }: ReportIdentity): string {
  return `${companyId}/${userId}/${id}`;
}

/** One path identifies a file both on the device and in the MediaStore. */
export function buildMediaPath(report: ReportIdentity, fileName: string): string {
  return `${getReportDirectory(report)}/${fileName}`;
}

/** Signatures are ".png" files and photos are ".jpg" files. */
export function getMediaContentType(path: string): MediaContentType {
  return path.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

export function listMediaPaths(
  report: Pick<ReportContent, 'customerSignaturePath' | 'employeeSignaturePath' | 'photoPaths'>,
): string[] {
  return [report.customerSignaturePath, report.employeeSignaturePath, ...report.photoPaths];
}
