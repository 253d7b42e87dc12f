import { randomBytes } from 'node:crypto';
import { encode as encodeJpeg } from 'jpeg-js';
import { PNG } from 'pngjs';

const IMAGE_SIZE = { width: 8, height: 8 };
const RGBA_BYTE_LENGTH = IMAGE_SIZE.width * IMAGE_SIZE.height * 4;

/** Returns a valid JPEG of random pixels, so that every file has its own digest. */
export function createJpegBase64(): string {
  return encodeJpeg({ ...IMAGE_SIZE, data: randomBytes(RGBA_BYTE_LENGTH) }).data.toString('base64');
}

/** Returns a valid PNG of random pixels. */
export function createPngBase64(): string {
  const png = new PNG(IMAGE_SIZE);
  png.data = randomBytes(RGBA_BYTE_LENGTH);
  return PNG.sync.write(png).toString('base64');
}
