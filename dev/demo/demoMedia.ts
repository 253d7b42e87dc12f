import { createHash } from 'node:crypto';
import type { ReportContent } from '../../src/domain/reports/report';
import { drawMachinePhotoJpeg, PHOTO_SCENE_COUNT } from './images/machinePhoto';
import { drawSignaturePng } from './images/signatureImage';
import { createRandom } from './random';

interface MediaContent {
  bytes: Buffer;
  digest: string;
}

const contentCache = new Map<string, MediaContent>();

function getCachedContent(cacheKey: string, drawImage: () => Buffer): MediaContent {
  let content = contentCache.get(cacheKey);
  if (!content) {
    const bytes = drawImage();
    content = { bytes, digest: createHash('sha256').update(bytes).digest('hex') };
    contentCache.set(cacheKey, content);
  }
  return content;
}

function getSignature(name: string): MediaContent {
  return getCachedContent(`signature/${name}`, () => drawSignaturePng(name));
}

function getPhoto(machineQr: string, photoIndex: number): MediaContent {
  const firstSceneIndex = createRandom(machineQr).nextInteger(0, PHOTO_SCENE_COUNT - 1);
  const sceneIndex = (firstSceneIndex + photoIndex) % PHOTO_SCENE_COUNT;
  return getCachedContent(`photo/${sceneIndex}`, () => drawMachinePhotoJpeg(sceneIndex));
}

/** Returns the content of each media path of a generated `report`. */
export function listMediaFiles(report: ReportContent): (MediaContent & { path: string })[] {
  return [
    { path: report.customerSignaturePath, ...getSignature(report.customerSignerName) },
    { path: report.employeeSignaturePath, ...getSignature(report.userName) },
    ...report.photoPaths.map((path, index) => ({ path, ...getPhoto(report.machineQr, index) })),
  ];
}
