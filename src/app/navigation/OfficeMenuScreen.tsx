import { useOfficeTabNavigation } from '../../core/navigation/routes';
import { useProfile } from '../../features/session/data/sessionContext';
import { Icon } from '../../shared/components/basic/Icon';
import { ListCard } from '../../shared/components/layout/Card';
import { Page, PageScrollView } from '../../shared/components/layout/Page';
import { Section } from '../../shared/components/layout/Section';
import { ListRow } from '../../shared/components/lists/ListRow';
import { AttentionCount } from './AttentionCount';
import {
  DESTINATION_GROUPS,
  PHONE_TAB_DESTINATIONS,
  SETTINGS_DESTINATION,
} from './officeDestinations';

const MENU_GROUPS: typeof DESTINATION_GROUPS = [
  ...DESTINATION_GROUPS.map(({ label, destinations }) => ({
    label,
    destinations: destinations.filter(destination => !PHONE_TAB_DESTINATIONS.includes(destination)),
  })),
  {
    label: 'Company',
    destinations: [
      SETTINGS_DESTINATION,
      { name: 'Account', label: 'Account', icon: 'account-circle-outline' },
    ],
  },
];

export function OfficeMenuScreen() {
  const openOfficeTab = useOfficeTabNavigation();
  return (
    <Page level="tab" title="Menu" subtitle={useProfile().company.name}>
      <PageScrollView>
        {MENU_GROUPS.map(group => (
          <Section key={group.label} label={group.label}>
            <ListCard>
              {group.destinations.map(({ name, label, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={label}
                  trailing={
                    <>
                      {name === 'Attention' && <AttentionCount />}
                      <Icon name="chevron-right" color="secondaryText" />
                    </>
                  }
                  onPress={() => openOfficeTab(name)}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </PageScrollView>
    </Page>
  );
}
