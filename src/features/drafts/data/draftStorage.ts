import { v4 as createUuid } from 'uuid';
import { createRecordStore, getKeyPrefix } from '../../../core/storage/recordStore';
import type { UserContext } from '../../../core/store/userStore';
import { draftSchema, type AttachedFile } from '../../../domain/drafts/draft';
import { buildMediaPath } from '../../../domain/reports/mediaPaths';

export function getDraftStore({ services, owner }: UserContext) {
  return createRecordStore(services.keyValueStorage, getKeyPrefix('drafts', owner), draftSchema);
}

type FileKind = 'photo' | 'customer-signature' | 'employee-signature';

/** Calls `storeFile` with a new path in the draft's directory and returns that path with its digest. */
export async function attachFile(
  { services, owner }: UserContext,
  draftId: string,
  kind: FileKind,
  storeFile: (path: string) => Promise<void>,
): Promise<AttachedFile> {
  const fileName = `${kind}-${createUuid().slice(0, 8)}.${kind === 'photo' ? 'jpg' : 'png'}`;
  const path = buildMediaPath({ ...owner, id: draftId }, fileName);
  await storeFile(path);
  return { path, digest: await services.localFiles.hashFile(path) };
}
