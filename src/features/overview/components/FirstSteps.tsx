import { useOfficeTabNavigation, useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import type { EntityType } from '../../../domain/masterData/entityTypes';
import { SecondaryText } from '../../../shared/components/basic/AppText';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import { ListCard } from '../../../shared/components/layout/Card';
import { ListRow, type ListRowProps } from '../../../shared/components/lists/ListRow';
import { Notice } from '../../../shared/components/states/Notice';
import { useProfile } from '../../session/data/sessionContext';
import { useCompanyUsers } from '../../users/data/useCompanyUsers';

export function FirstSteps() {
  const navigation = useStackNavigation();
  const openOfficeTab = useOfficeTabNavigation();
  const { company } = useProfile();
  const { users = [] } = useCompanyUsers();
  const masterData = useUserSelector(state => state.masterData);

  function createImportStep(entityType: EntityType) {
    return {
      isDone: masterData[entityType].records.length > 0,
      onPress: () => navigation.navigate('Import', { entityType }),
    };
  }

  const steps: (ListRowProps & { isDone: boolean })[] = [
    {
      icon: 'cog-outline',
      title: 'Complete your company',
      subtitle: 'The address is printed on reports. Billing uses the hourly rate.',
      isDone: company.address !== null && company.hourlyRate !== null,
      onPress: () => openOfficeTab('Settings'),
    },
    {
      icon: 'storefront-outline',
      title: 'Import customers',
      subtitle: 'Use your Excel or CSV list as it is.',
      ...createImportStep('customers'),
    },
    {
      icon: 'coffee-maker-outline',
      title: 'Import machines',
      subtitle: 'Then print their QR labels.',
      ...createImportStep('machines'),
    },
    {
      icon: 'package-variant-closed',
      title: 'Import articles',
      subtitle: 'The goods you deliver, with prices.',
      ...createImportStep('articles'),
    },
    {
      icon: 'account-multiple-outline',
      title: 'Invite technicians',
      subtitle: 'They choose their password by e-mail.',
      isDone: users.some(user => user.role === 'technician'),
      onPress: () => navigation.navigate('UserForm'),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <>
      {doneCount === steps.length && (
        <Notice
          tone="success"
          title="Ready for the first visit"
          message="Reports appear here as soon as your technicians upload them."
        />
      )}
      <ListCard
        title="First steps"
        action={<SecondaryText>{`${doneCount} of ${steps.length} done`}</SecondaryText>}
      >
        {steps.map(({ isDone, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            trailing={isDone && <StatusPill tone="success" icon="check" label="Done" />}
          />
        ))}
      </ListCard>
    </>
  );
}
