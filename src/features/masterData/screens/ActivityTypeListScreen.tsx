import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { ActivityType } from '../../../domain/masterData/activityType';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { RecordListPage } from '../components/RecordListPage';
import { selectActivityTypes } from '../data/masterDataSelectors';

const getLabel = (activityType: ActivityType) => activityType.label;

const COLUMNS: TableColumn<ActivityType>[] = [
  { key: 'label', header: 'Name', isEmphasized: true, getValue: getLabel },
];

export function ActivityTypeListScreen() {
  const navigation = useStackNavigation();
  return (
    <RecordListPage
      entityType="activityTypes"
      records={useUserSelector(selectActivityTypes)}
      columns={COLUMNS}
      getSearchText={getLabel}
      describeRecord={activityType => ({ icon: 'wrench-outline', title: activityType.label })}
      onRecordPress={activityType =>
        navigation.navigate('ActivityTypeForm', { activityTypeId: activityType.id })
      }
      onAdd={() => navigation.navigate('ActivityTypeForm')}
    />
  );
}
