import { MAX_PHOTO_SIDE_PIXELS } from '../../src/core/services/captureServices';
import { selectFiles } from '../../web/adapters/selectFiles';
import { fillCanvasWhite } from './canvas';

const JPEG_QUALITY = 0.8;

/** Returns the image at `sourceUrl` as a JPEG data URI, scaled as the phone scales photos. */
export async function convertToJpeg(sourceUrl: string): Promise<string> {
  const image = new Image();
  image.src = sourceUrl;
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  fillCanvasWhite(canvas).drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export async function pickPhotos(maxCount: number): Promise<string[]> {
  const files = await selectFiles({ accept: 'image/*', multiple: true });
  const objectUrls = files.slice(0, maxCount).map(file => URL.createObjectURL(file));
  try {
    return await Promise.all(objectUrls.map(convertToJpeg));
  } finally {
    objectUrls.forEach(url => URL.revokeObjectURL(url));
  }
}
