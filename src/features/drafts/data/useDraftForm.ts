import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { subscribeToForeground } from '../../../core/services/foreground';
import { useServices } from '../../../core/services/servicesContext';
import { useUserDispatch } from '../../../core/store/storeHooks';
import type { Draft, DraftValues } from '../../../domain/drafts/draft';
import { createReportFormSchema } from '../../../domain/drafts/draftValidation';
import { isLongPause } from '../../../domain/drafts/visitTime';
import { saveDraftValues } from './draftActions';

export type DraftForm = UseFormReturn<DraftValues>;

/** Returns the form of `draft`, which saves every edit. */
export function useDraftForm(draft: Draft) {
  const { clock } = useServices();
  const dispatch = useUserDispatch();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isResumedAfterPause, setIsResumedAfterPause] = useState(false);
  const editedAtRef = useRef(draft.editedAt);
  const resolver = useMemo(
    () => zodResolver(createReportFormSchema(draft.subject.counterPrev, clock.getTime)),
    [draft, clock],
  );
  const form: DraftForm = useForm({
    resolver,
    defaultValues: draft.values,
    shouldFocusError: false,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          editedAtRef.current = clock.getTime();
          dispatch(saveDraftValues(draft.id, values)).then(
            () => setHasSaveFailed(false),
            () => setHasSaveFailed(true),
          );
        },
      }),
    [form, clock, dispatch, draft.id],
  );

  useEffect(() => {
    function proposeEndTimeAfterPause() {
      if (form.getValues('endAt') === null && isLongPause(editedAtRef.current, clock.getTime())) {
        form.setValue('endAt', editedAtRef.current);
        setIsResumedAfterPause(true);
      }
    }
    proposeEndTimeAfterPause();
    return subscribeToForeground(proposeEndTimeAfterPause);
  }, [form, clock]);

  return { form, hasSaveFailed, isResumedAfterPause };
}
