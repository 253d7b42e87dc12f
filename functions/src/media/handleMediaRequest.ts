import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, onRequest, type Request } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../../src/domain/common/functionsRegion';
import {
  findUploadProblem,
  MEDIA_RESULT_HEADER,
  parseMediaPath,
  type MediaLocation,
  type MediaRefusal,
} from '../../../src/domain/media/mediaProtocol';
import { getMediaContentType } from '../../../src/domain/reports/mediaPaths';
import { authorizeCaller } from '../common/authorization';
import { getAdminAuth } from '../common/database';
import { MediaRefusalError, readMediaFile, removeMediaFile, storeMediaFile } from './mediaFiles';

const STATUS_BY_RESULT = {
  ok: 200,
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
};

interface MediaResponse {
  result: 'ok' | 'unauthenticated' | MediaRefusal;
  body?: Buffer | string;
  contentType?: string;
}

/** Returns undefined for an absent, malformed or expired token. */
async function decodeBearerToken(request: Request): Promise<DecodedIdToken | undefined> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  try {
    return idToken ? await getAdminAuth().verifyIdToken(idToken) : undefined;
  } catch {
    return undefined;
  }
}

/** The uploader has every method on their own directory. A manager can read the company's files. */
async function authorizeRequest(request: Request): Promise<MediaLocation> {
  const { user } = await authorizeCaller(await decodeBearerToken(request), 'member');
  const path = request.path.slice(1);
  const location = parseMediaPath(path);
  if (!location) {
    // The app validates its paths, so this is a routing fault. On "invalid" it would skip the file.
    throw new MediaRefusalError('forbidden', `path ${path} is not a media path`);
  }
  const isManagerRead = request.method === 'GET' && user.role === 'manager';
  if (location.companyId !== user.companyId || !(location.userId === user.id || isManagerRead)) {
    throw new MediaRefusalError('forbidden', `uid ${user.id} cannot ${request.method} ${path}`);
  }
  return location;
}

async function executeRequest(request: Request): Promise<MediaResponse> {
  const location = await authorizeRequest(request);
  switch (request.method) {
    case 'GET': {
      const body = await readMediaFile(location);
      return { result: 'ok', body, contentType: getMediaContentType(location.path) };
    }
    case 'PUT': {
      // The runtime leaves `rawBody` undefined for a request without a body.
      const bytes = request.rawBody ?? Buffer.alloc(0);
      const problem = findUploadProblem(location.path, request.get('Content-Type'), bytes);
      if (problem) {
        throw new MediaRefusalError('invalid', problem);
      }
      await storeMediaFile(location, bytes);
      return { result: 'ok' };
    }
    case 'DELETE':
      await removeMediaFile(location);
      return { result: 'ok' };
    default:
      throw new MediaRefusalError('invalid', `method ${request.method} is not supported`);
  }
}

/** Any other error becomes a 500 without the result header, which the client retries. */
function toRefusalResponse(error: unknown): MediaResponse {
  if (error instanceof MediaRefusalError) {
    return { result: error.refusal, body: error.message };
  }
  if (error instanceof HttpsError) {
    const result = error.code === 'unauthenticated' ? 'unauthenticated' : 'forbidden';
    return { result, body: error.message };
  }
  throw error;
}

// Every origin is allowed, because access depends on a bearer token and never on a cookie.
export const handleMediaRequest = onRequest(
  { region: FUNCTIONS_REGION, cors: true, memory: '512MiB', concurrency: 20 },
  async (request, response) => {
    const { result, body, contentType } = await executeRequest(request).catch(toRefusalResponse);
    response
      .status(STATUS_BY_RESULT[result])
      .set({
        [MEDIA_RESULT_HEADER]: result,
        'Access-Control-Expose-Headers': MEDIA_RESULT_HEADER,
        'Cache-Control': 'no-store',
        'Content-Type': contentType ?? 'text/plain',
        'X-Content-Type-Options': 'nosniff',
      })
      .send(body);
  },
);
