import { fromByteArray, toByteArray } from 'base64-js';
import type { Auth } from 'firebase/auth';
import {
  findUploadProblem,
  MEDIA_REFUSALS,
  MEDIA_RESULT_HEADER,
  parseMediaPath,
} from '../../domain/media/mediaProtocol';
import { getMediaContentType } from '../../domain/reports/mediaPaths';
import { awaitWithTimeout } from '../errors/timeout';
import { MediaStoreError, type MediaFile, type MediaStore } from './mediaStore';

/** Enough for a 400 kB photo at 64 kbit/s. */
const DEFAULT_TIMEOUT_MS = 60_000;

interface HttpMediaStoreOptions {
  endpointUrl: string;
  auth: Auth;
  timeoutMs?: number;
}

interface MediaRequest {
  method: 'PUT' | 'GET' | 'DELETE';
  headers?: Record<string, string>;
  body?: ArrayBuffer;
}

export function assertMediaPath(path: string): void {
  if (!parseMediaPath(path)) {
    throw new MediaStoreError('invalid', `path ${path} is not a media path`);
  }
}

/** Returns the bytes of `file`, or throws `invalid` where the endpoint would refuse them. */
export function decodeUpload(path: string, { contentType, base64 }: MediaFile): ArrayBuffer {
  if (base64.length % 4 !== 0) {
    throw new MediaStoreError('invalid', `base64 length ${base64.length} is not a multiple of 4`);
  }
  const bytes = new Uint8Array(toByteArray(base64));
  const problem = findUploadProblem(path, contentType, bytes);
  if (problem) {
    throw new MediaStoreError('invalid', problem);
  }
  return bytes.buffer;
}

async function readResponseBody(response: Response): Promise<ArrayBuffer> {
  const result = response.headers.get(MEDIA_RESULT_HEADER);
  if (result === 'ok') {
    return response.arrayBuffer();
  }
  const refusal = MEDIA_REFUSALS.find(code => code === result);
  if (refusal) {
    throw new MediaStoreError(refusal, await response.text());
  }
  throw new Error(
    `The response has status ${response.status} and ${MEDIA_RESULT_HEADER} ${result}`,
  );
}

/** The client of the `handleMediaRequest` function. */
export function createHttpMediaStore({
  endpointUrl,
  auth,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpMediaStoreOptions): MediaStore {
  function getFileUrl(path: string): string {
    return `${endpointUrl}/${path}`;
  }

  async function fetchWithIdToken(path: string, request: MediaRequest, signal: AbortSignal) {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new MediaStoreError('forbidden', 'auth.currentUser is null');
    }
    const idToken = await auth.currentUser.getIdToken();
    const headers = { ...request.headers, Authorization: `Bearer ${idToken}` };
    return readResponseBody(await fetch(getFileUrl(path), { ...request, headers, signal }));
  }

  async function sendRequest(path: string, request: MediaRequest): Promise<ArrayBuffer> {
    assertMediaPath(path);
    const controller = new AbortController();
    try {
      return await awaitWithTimeout(fetchWithIdToken(path, request, controller.signal), timeoutMs);
    } catch (error) {
      if (error instanceof MediaStoreError) {
        throw error;
      }
      controller.abort();
      throw new MediaStoreError('unavailable', `${request.method} ${path} failed: ${error}`);
    }
  }

  return {
    async put(path, file) {
      const headers = { 'Content-Type': file.contentType };
      await sendRequest(path, { method: 'PUT', headers, body: decodeUpload(path, file) });
      return getFileUrl(path);
    },
    async get(path) {
      const bytes = new Uint8Array(await sendRequest(path, { method: 'GET' }));
      return { contentType: getMediaContentType(path), base64: fromByteArray(bytes) };
    },
    async remove(path) {
      await sendRequest(path, { method: 'DELETE' });
    },
  };
}
