import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserDispatch } from '../../../core/store/storeHooks';
import type { DraftTarget } from '../../../domain/drafts/createDraft';
import { openDraft } from './draftActions';

/** Returns the function that opens the report form directly above the tabs. */
export function useStartReport() {
  const navigation = useStackNavigation();
  const dispatch = useUserDispatch();

  return async function startReport(target: DraftTarget) {
    const params = { draftId: await dispatch(openDraft(target)) };
    const { type, routes } = navigation.getState();
    if (type === 'stack') {
      // Back from the form leads to the tabs, not through the scanner and the registration.
      navigation.reset({
        index: 1,
        routes: [
          { key: routes[0].key, name: 'TechnicianTabs' },
          { name: 'ReportForm', params },
        ],
      });
    } else {
      navigation.navigate('ReportForm', params);
    }
  };
}
