import assert from 'node:assert';
import type { UserStore } from '../../src/core/store/userStore';
import type { DraftTarget } from '../../src/domain/drafts/createDraft';
import type { AttachedFile, Draft, DraftValues } from '../../src/domain/drafts/draft';
import type { Report } from '../../src/domain/reports/report';
import { MINUTE_MS } from '../../src/domain/time/localTime';
import {
  attachPhoto,
  openDraft,
  saveDraftValues,
} from '../../src/features/drafts/data/draftActions';
import { selectDraftsById } from '../../src/features/drafts/data/draftsSlice';
import { finishDraft } from '../../src/features/drafts/data/finishDraft';
import { selectMachinesById } from '../../src/features/masterData/data/masterDataSelectors';
import { selectLocalReportsById } from '../../src/features/outbox/data/outboxSelectors';
import type { Profile } from '../../src/features/session/data/profile';
import { createPngBase64 } from '../fakes/fakeImages';
import type { FakeDevice } from './fakeDevice';

// These functions dispatch what the scanner, the form and the signature screen dispatch.

interface SignedInPhone {
  device: FakeDevice;
  app: { store: UserStore; profile: Pick<Profile, 'user' | 'company'> };
}

export interface VisitInput extends Partial<DraftValues> {
  /** The Base64 content of each photo to attach. */
  photoFiles?: string[];
}

/** Opens the draft for the machine as the phone knows it, with its own latest reading. */
export function openVisit({ app }: SignedInPhone, target: DraftTarget): Promise<string> {
  const machine = selectMachinesById(app.store.getState()).get(target.machine.id) ?? target.machine;
  return app.store.dispatch(openDraft({ customer: target.customer, machine }));
}

/** Returns a saved draft that is ready to sign. By default it is a cleaning of 30 minutes. */
export async function fillDraft(
  phone: SignedInPhone,
  target: DraftTarget,
  { photoFiles = [], ...values }: VisitInput = {},
): Promise<Draft> {
  const { store } = phone.app;
  const draftId = await openVisit(phone, target);
  const getDraft = () => selectDraftsById(store.getState())[draftId];
  const photos: AttachedFile[] = [];
  for (const base64 of photoFiles) {
    const sourceUri = phone.device.localFiles.addTemporaryFile(base64);
    photos.push(await store.dispatch(attachPhoto(draftId, sourceUri)));
  }
  await store.dispatch(
    saveDraftValues(draftId, {
      ...getDraft().values,
      activities: [{ activityId: 'activity-1', label: 'Cleaning' }],
      counter: '1200',
      endAt: (values.startAt ?? getDraft().values.startAt) + 30 * MINUTE_MS,
      photos,
      ...values,
    }),
  );
  return getDraft();
}

/** Taps Finish with two new signatures and returns the sealed report. */
export async function signDraft({ app }: SignedInPhone, draft: Draft): Promise<Report> {
  const signOff = {
    customerSignerName: 'Mia Petersen',
    customerSignature: { strokes: [], pngBase64: createPngBase64() },
    employeeSignature: { strokes: [], pngBase64: createPngBase64() },
  };
  await app.store.dispatch(finishDraft(draft, signOff, app.profile));
  const report = selectLocalReportsById(app.store.getState()).get(draft.id);
  assert(report, `finishDraft resolved without a report for draftId ${draft.id}`);
  return report;
}

export async function sealVisit(
  phone: SignedInPhone,
  target: DraftTarget,
  input?: VisitInput,
): Promise<Report> {
  return signDraft(phone, await fillDraft(phone, target, input));
}
