import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import type { MediaFile, MediaStore } from '../../src/core/media/mediaStore';
import { MAX_MEDIA_BYTES } from '../../src/domain/reports/mediaPaths';
import { SAMPLE_IMAGE_BASE64 } from '../support/builders';
import { createSignedInClient } from '../support/emulatorAccounts';
import { updateDocument } from '../support/emulatorDatabase';
import {
  createClientMediaStore,
  createReportDocument,
  MEDIA_ENDPOINT_URL,
} from '../support/submitReport';
import { createReportFixture, type ReportFixture } from './reportFixture';

const SAMPLE_FILE: MediaFile = { contentType: 'image/png', base64: SAMPLE_IMAGE_BASE64 };

let fixture: ReportFixture;
let authorStore: MediaStore;

beforeAll(async () => {
  fixture = await createReportFixture();
  authorStore = createClientMediaStore(fixture.technicianClient);
});

function createPath(fileName = 'signature.png', company = fixture.company): string {
  return `${company.id}/${company.technician.id}/${randomUUID()}/${fileName}`;
}

/** Returns the sample PNG followed by random bytes. */
function buildFile(byteLength: number): MediaFile {
  const bytes = randomBytes(byteLength);
  bytes.write(SAMPLE_IMAGE_BASE64, 'base64');
  return { contentType: 'image/png', base64: bytes.toString('base64') };
}

describe.each([
  ['the HTTP store', () => authorStore],
  ['the fake store', createFakeMediaStore],
])('MediaStore contract: %s', (_, getStore) => {
  let store: MediaStore;
  let path: string;

  beforeEach(() => {
    store = getStore();
    path = createPath();
  });

  it('returns a URL for the path', async () => {
    expect(new URL(await store.put(path, SAMPLE_FILE)).pathname).toContain(path);
  });

  it('returns a stored JPEG with its type', async () => {
    const photoPath = createPath('photo-1.jpg');
    const photo: MediaFile = { contentType: 'image/jpeg', base64: '/9j/4AAQSkZJRg==' };
    await store.put(photoPath, photo);

    expect(await store.get(photoPath)).toEqual(photo);
  });

  it('returns the bytes of a file at the size limit', async () => {
    const file = buildFile(MAX_MEDIA_BYTES);
    await store.put(path, file);

    // A boolean keeps Jest from diffing megabytes on failure.
    expect((await store.get(path)).base64 === file.base64).toBe(true);
  });

  it('accepts an identical upload again', async () => {
    const url = await store.put(path, SAMPLE_FILE);

    expect(await store.put(path, SAMPLE_FILE)).toBe(url);
  });

  it('keeps the first bytes when other bytes arrive', async () => {
    await store.put(path, SAMPLE_FILE);

    await expect(store.put(path, buildFile(100))).rejects.toMatchObject({ code: 'conflict' });
    expect(await store.get(path)).toEqual(SAMPLE_FILE);
  });

  it('does not find a removed file', async () => {
    await store.put(path, SAMPLE_FILE);

    await store.remove(path);

    await expect(store.get(path)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('removes a missing file without an error', async () => {
    await expect(store.remove(path)).resolves.toBeUndefined();
  });

  it.each<[string, MediaFile]>([
    ['a file above the size limit', buildFile(MAX_MEDIA_BYTES + 1)],
    ['an empty file', { ...SAMPLE_FILE, base64: '' }],
    ['truncated base64', { ...SAMPLE_FILE, base64: SAMPLE_IMAGE_BASE64.slice(0, 21) }],
    ['bytes that are no image', { ...SAMPLE_FILE, base64: btoa('<html></html>') }],
    ['a type that contradicts the extension', { ...SAMPLE_FILE, contentType: 'image/jpeg' }],
  ])('refuses %s', async (_description, file) => {
    await expect(store.put(path, file)).rejects.toMatchObject({ code: 'invalid' });
  });

  it.each(['../photo.png', 'photo.svg', 'photo.png?x=1'])(
    'refuses the file name %s',
    async name => {
      await expect(store.get(createPath(name))).rejects.toMatchObject({ code: 'invalid' });
    },
  );
});

describe('access to a stored file', () => {
  async function listAllowedMethods(store: MediaStore, path: string): Promise<string[]> {
    const allowedMethods: string[] = [];
    for (const method of ['get', 'put', 'remove'] as const) {
      await store[method](path, SAMPLE_FILE).then(
        () => allowedMethods.push(method),
        error => expect(error).toMatchObject({ code: 'forbidden' }),
      );
    }
    return allowedMethods;
  }

  async function storeFile({ company, technicianClient }: ReportFixture): Promise<string> {
    const path = createPath('signature.png', company);
    await createClientMediaStore(technicianClient).put(path, SAMPLE_FILE);
    return path;
  }

  it('is read-only for a manager', async () => {
    const store = createClientMediaStore(fixture.managerClient);

    expect(await listAllowedMethods(store, await storeFile(fixture))).toEqual(['get']);
  });

  it('is refused to another technician', async () => {
    const store = createClientMediaStore(
      await createSignedInClient(await fixture.company.addUser()),
    );

    expect(await listAllowedMethods(store, await storeFile(fixture))).toEqual([]);
  });

  it("is refused to another company's manager", async () => {
    const store = createClientMediaStore((await createReportFixture()).managerClient);

    expect(await listAllowedMethods(store, await storeFile(fixture))).toEqual([]);
  });

  it('is refused to a deactivated uploader', async () => {
    const owner = await createReportFixture();
    const path = await storeFile(owner);

    await updateDocument('users', owner.company.technician.id, { active: false });

    expect(await listAllowedMethods(createClientMediaStore(owner.technicianClient), path)).toEqual(
      [],
    );
  });

  it('is refused while the subscription is inactive', async () => {
    const owner = await createReportFixture();
    const path = await storeFile(owner);

    await updateDocument('companies', owner.company.id, { subscriptionActive: false });

    expect(await listAllowedMethods(createClientMediaStore(owner.technicianClient), path)).toEqual(
      [],
    );
  });

  it.each<Record<string, string>>([{}, { Authorization: 'Bearer malformed' }])(
    'is refused with the headers %j',
    async headers => {
      const response = await fetch(`${MEDIA_ENDPOINT_URL}/${await storeFile(fixture)}`, {
        headers,
      });

      expect([response.status, await response.text()]).toEqual([
        401,
        'The request has no valid ID token',
      ]);
    },
  );
});

it.each([
  ['exceeds MAX_MEDIA_BYTES', MAX_MEDIA_BYTES + 1],
  ['neither JPEG nor PNG', 0],
])('the endpoint itself refuses a body with "%s"', async (expectedMessage, byteLength) => {
  const idToken = await fixture.technicianClient.auth.currentUser?.getIdToken();

  const response = await fetch(`${MEDIA_ENDPOINT_URL}/${createPath()}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'image/png' },
    body: new Uint8Array(byteLength),
  });

  expect([response.status, await response.text()]).toEqual([
    400,
    expect.stringContaining(expectedMessage),
  ]);
});

describe('a file of a stored report', () => {
  let path: string;

  beforeEach(async () => {
    const report = (await fixture.addMachine()).buildReport();
    await createReportDocument(fixture.technicianClient, report);
    path = report.customerSignaturePath;
  });

  it('cannot be removed', async () => {
    await authorStore.put(path, SAMPLE_FILE);

    await expect(authorStore.remove(path)).rejects.toMatchObject({ code: 'conflict' });
  });

  it('cannot be supplied later with other bytes than the sealed ones', async () => {
    await expect(authorStore.put(path, buildFile(100))).rejects.toMatchObject({ code: 'conflict' });
  });
});
