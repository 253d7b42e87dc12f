import { v4 as createUuid } from 'uuid';
import { logFailure } from '../../../core/errors/logFailure';
import { readMediaFile } from '../../../core/media/readMediaFile';
import type { Clock } from '../../../core/services/clock';
import type { UserState, UserThunk } from '../../../core/store/userStore';
import {
  createCorrectionDraft,
  createDraft,
  type DraftOrigin,
  type DraftTarget,
} from '../../../domain/drafts/createDraft';
import {
  draftValuesSchema,
  isEmptyDraft,
  type AttachedFile,
  type Draft,
  type DraftValues,
} from '../../../domain/drafts/draft';
import { getReportDirectory } from '../../../domain/reports/mediaPaths';
import type { Report } from '../../../domain/reports/report';
import { getReportNumber } from '../../../domain/reports/reportNumber';
import { selectLocalReportsById } from '../../outbox/data/outboxSelectors';
import { getOutboxStore } from '../../outbox/data/outboxStorage';
import { removeDraft, selectDrafts, selectDraftsById, setDraft, setDrafts } from './draftsSlice';
import { attachFile, getDraftStore } from './draftStorage';

/** Requires the loaded outbox: a draft is left over if the app ended just after it was sealed. */
export function loadStoredDrafts(): UserThunk {
  return async (dispatch, getState, context) => {
    const store = getDraftStore(context);
    const { records: drafts } = await store.loadRecords();
    const sealedReports = selectLocalReportsById(getState());
    dispatch(setDrafts(drafts.filter(draft => !sealedReports.has(draft.id))));
    for (const { id } of drafts.filter(draft => sealedReports.has(draft.id))) {
      store.removeRecord(id).catch(logFailure('Removing a sealed draft'));
    }
  };
}

function createDraftOrigin(clock: Clock): DraftOrigin {
  const deviceCreatedAt = clock.getTime();
  return {
    id: createUuid(),
    deviceCreatedAt,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(deviceCreatedAt),
  };
}

function addDraft(draft: Draft): UserThunk<Promise<string>> {
  return async (dispatch, _getState, context) => {
    await getDraftStore(context).saveRecords(draft);
    dispatch(setDraft(draft));
    return draft.id;
  };
}

function selectMachineDraft(
  state: UserState,
  { machine, customer }: DraftTarget,
): Draft | undefined {
  return selectDrafts(state).find(
    ({ subject, correction }) =>
      !correction && subject.machineId === machine.id && subject.customerId === customer.id,
  );
}

export function selectHasResumableDraft(state: UserState, target: DraftTarget): boolean {
  const draft = selectMachineDraft(state, target);
  return draft !== undefined && !isEmptyDraft(draft);
}

/** Returns the id of the machine's open draft, or of a new one. */
export function openDraft(target: DraftTarget): UserThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const draft = selectMachineDraft(getState(), target);
    if (draft && !isEmptyDraft(draft)) {
      return draft.id;
    }
    if (draft) {
      // An abandoned draft has an outdated start time and previous reading.
      await dispatch(deleteDraft(draft.id));
    }
    return dispatch(addDraft(createDraft(createDraftOrigin(services.clock), target)));
  };
}

/** Returns the draft that corrects `report`, and the count of photos that could not be copied to it. */
export function openCorrectionDraft(
  report: Report,
): UserThunk<Promise<{ draftId: string; omittedPhotoCount: number }>> {
  return async (dispatch, getState, context) => {
    const { services } = context;
    const reportNumber = getReportNumber(report);
    const existingDraft = selectDrafts(getState()).find(
      draft => draft.correction?.correctedReportNumber === reportNumber,
    );
    if (existingDraft) {
      return { draftId: existingDraft.id, omittedPhotoCount: 0 };
    }
    const origin = createDraftOrigin(services.clock);
    const copies = await Promise.allSettled(
      report.photoPaths.map(sourcePath =>
        attachFile(context, origin.id, 'photo', async path => {
          const { base64 } = await readMediaFile(services, sourcePath);
          await services.localFiles.writeFile(path, base64);
        }),
      ),
    );
    const photos = copies.flatMap(copy => (copy.status === 'fulfilled' ? copy.value : []));
    const draftId = await dispatch(addDraft(createCorrectionDraft(origin, report, photos)));
    return { draftId, omittedPhotoCount: copies.length - photos.length };
  };
}

/** Does nothing when the draft has been sealed or deleted in the meantime. */
export function saveDraftValues(draftId: string, values: DraftValues): UserThunk {
  return async (dispatch, getState, context) => {
    const draft = selectDraftsById(getState())[draftId];
    if (draft) {
      // Parsing copies `values`. The store freezes its state, and the form mutates its own.
      const editedDraft = {
        ...draft,
        values: draftValuesSchema.parse(values),
        editedAt: context.services.clock.getTime(),
      };
      dispatch(setDraft(editedDraft));
      await getDraftStore(context).saveRecords(editedDraft);
    }
  };
}

export function attachPhoto(draftId: string, sourceUri: string): UserThunk<Promise<AttachedFile>> {
  return (_dispatch, _getState, context) =>
    attachFile(context, draftId, 'photo', path =>
      context.services.localFiles.moveFile(sourceUri, path),
    );
}

export function deleteDraft(draftId: string): UserThunk {
  return async (dispatch, _getState, context) => {
    await getDraftStore(context).removeRecord(draftId);
    dispatch(removeDraft(draftId));
    // A pending report owns the directory, even one that this store has not loaded or cannot read.
    if (!(await getOutboxStore(context).hasRecord(draftId))) {
      await context.services.localFiles.removePath(
        getReportDirectory({ ...context.owner, id: draftId }),
      );
    }
  };
}
