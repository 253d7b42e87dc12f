import { getMediaContentType } from '../../domain/reports/mediaPaths';
import { assertOnline } from '../errors/assertOnline';
import { getErrorCode } from '../errors/userMessage';
import type { AppServices } from '../services/appServices';
import type { MediaFile } from './mediaStore';

/** Reads the file from this device if it is there; otherwise downloads it. */
export async function readMediaFile(services: AppServices, path: string): Promise<MediaFile> {
  const { localFiles, mediaStore, networkStatus } = services;
  if (await localFiles.hasFile(path)) {
    return { contentType: getMediaContentType(path), base64: await localFiles.readFile(path) };
  }
  assertOnline(networkStatus);
  return mediaStore.get(path);
}

/** Returns null when the server has no file at `path`. */
export async function readMediaDataUri(
  services: AppServices,
  path: string,
): Promise<string | null> {
  try {
    const { contentType, base64 } = await readMediaFile(services, path);
    return `data:${contentType};base64,${base64}`;
  } catch (error) {
    if (['notFound', 'invalid'].includes(getErrorCode(error))) {
      return null;
    }
    throw error;
  }
}
