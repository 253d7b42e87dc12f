import { logFailure } from '../../../core/errors/logFailure';
import type { UserThunk } from '../../../core/store/userStore';
import type { Company } from '../../../domain/company/company';
import type { User } from '../../../domain/company/user';
import type { Draft } from '../../../domain/drafts/draft';
import { sealDraft } from '../../../domain/drafts/sealDraft';
import type { SignOff } from '../../../domain/drafts/signatures';
import { enqueueItem } from '../../outbox/data/outboxActions';
import { selectLocalReportsById } from '../../outbox/data/outboxSelectors';
import { removeDraft } from './draftsSlice';
import { attachFile, getDraftStore } from './draftStorage';

/**
 * Seals `draft`, as the customer saw it, unless it is sealed already. Resolves only when the
 * report is durably in the outbox; otherwise the draft remains.
 */
export function finishDraft(
  draft: Draft,
  signOff: SignOff,
  author: { user: User; company: Company },
): UserThunk {
  return async (dispatch, getState, context) => {
    const draftId = draft.id;
    if (selectLocalReportsById(getState()).has(draftId)) {
      return;
    }
    const { localFiles } = context.services;
    const [customerSignature, employeeSignature] = await Promise.all([
      attachFile(context, draftId, 'customer-signature', path =>
        localFiles.writeFile(path, signOff.customerSignature.pngBase64),
      ),
      attachFile(context, draftId, 'employee-signature', path =>
        localFiles.writeFile(path, signOff.employeeSignature.pngBase64),
      ),
    ]);
    const report = sealDraft(draft, {
      ...author,
      customerSignerName: signOff.customerSignerName,
      customerSignature,
      employeeSignature,
    });
    await dispatch(enqueueItem(report.id, { kind: 'report', report }));
    dispatch(removeDraft(draftId));
    // The next launch removes the draft if this fails.
    getDraftStore(context).removeRecord(draftId).catch(logFailure('Removing a sealed draft'));
  };
}
