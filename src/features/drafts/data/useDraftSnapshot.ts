import { useState } from 'react';
import { useStore } from 'react-redux';
import type { UserState } from '../../../core/store/userStore';
import type { Draft } from '../../../domain/drafts/draft';
import type { LastVisit } from '../../../domain/masterData/machine';
import { selectMachinesById } from '../../masterData/data/masterDataSelectors';
import { selectDraftsById } from './draftsSlice';

/**
 * Returns the draft as it was when the screen opened. The screen then does not render again for
 * each saved keystroke, and keeps its content while it closes after the draft is removed.
 */
export function useDraftSnapshot(draftId: string): { draft: Draft; lastVisit: LastVisit | null } {
  const store = useStore<UserState>();
  const [snapshot] = useState(() => {
    const draft = selectDraftsById(store.getState())[draftId];
    const machine = selectMachinesById(store.getState()).get(draft.subject.machineId);
    return { draft, lastVisit: machine?.lastVisit ?? null };
  });
  return snapshot;
}
