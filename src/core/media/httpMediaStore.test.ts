import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Auth } from 'firebase/auth';
import { SAMPLE_IMAGE_BASE64 } from '../../../tests/support/builders';
import { registerCleanup } from '../../../tests/support/cleanup';
import { MEDIA_RESULT_HEADER } from '../../domain/media/mediaProtocol';
import { createHttpMediaStore } from './httpMediaStore';

const PATH = 'company-1/user-1/report-1/signature.png';
const FILE = { contentType: 'image/png', base64: SAMPLE_IMAGE_BASE64 } as const;

interface StoreOptions {
  currentUser?: { getIdToken(): Promise<string> } | null;
  timeoutMs?: number;
}

/** Returns a store whose endpoint is a loopback server that runs `handleRequest`. */
async function createStore(
  handleRequest: RequestListener,
  { currentUser = { getIdToken: async () => 'token' }, timeoutMs }: StoreOptions = {},
) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return createHttpMediaStore({
    endpointUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    auth: { authStateReady: async () => {}, currentUser } as Auth,
    timeoutMs,
  });
}

it.each([200, 400, 403, 404, 409, 511])(
  'treats a Wi-Fi login page with status %i as unavailable',
  async status => {
    const store = await createStore((_, response) =>
      response.writeHead(status).end('<h1>Log in</h1>'),
    );

    await expect(store.put(PATH, FILE)).rejects.toMatchObject({ code: 'unavailable' });
  },
);

it('treats a rejected ID token as unavailable', async () => {
  const store = await createStore((_, response) =>
    response.writeHead(401, { [MEDIA_RESULT_HEADER]: 'unauthenticated' }).end(),
  );

  await expect(store.put(PATH, FILE)).rejects.toMatchObject({ code: 'unavailable' });
});

it('times out on a server that never responds', async () => {
  const store = await createStore(() => {}, { timeoutMs: 20 });

  await expect(store.get(PATH)).rejects.toMatchObject({ code: 'unavailable' });
});

it('times out on a token refresh that never settles', async () => {
  const currentUser = { getIdToken: () => new Promise<string>(() => {}) };
  const store = await createStore(() => {}, { currentUser, timeoutMs: 20 });

  await expect(store.put(PATH, FILE)).rejects.toMatchObject({ code: 'unavailable' });
});

it('is forbidden without a signed-in user', async () => {
  const store = await createStore(() => {}, { currentUser: null });

  await expect(store.put(PATH, FILE)).rejects.toMatchObject({ code: 'forbidden' });
});
