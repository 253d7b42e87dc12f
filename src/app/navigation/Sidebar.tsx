import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OfficeTabName } from '../../core/navigation/routes';
import { ROLE_NAMES } from '../../domain/company/user';
import { useProfile } from '../../features/session/data/sessionContext';
import { useSignOut } from '../../features/session/data/useSignOut';
import { AppText, SecondaryText } from '../../shared/components/basic/AppText';
import { Icon } from '../../shared/components/basic/Icon';
import { IconButton } from '../../shared/components/basic/IconButton';
import { Logo } from '../../shared/components/basic/Logo';
import { Touchable } from '../../shared/components/basic/Touchable';
import { UserAvatar } from '../../shared/components/basic/UserAvatar';
import { Column, Row } from '../../shared/components/layout/Flex';
import { createStyleHook } from '../../shared/design/palette';
import { cornerRadius, spacing } from '../../shared/design/tokens';
import { useWindowSize } from '../../shared/design/windowSize';
import { AttentionCount } from './AttentionCount';
import {
  DESTINATION_GROUPS,
  SETTINGS_DESTINATION,
  type OfficeDestination,
} from './officeDestinations';

interface SidebarProps {
  activeName: string | undefined;
  onSelect(name: OfficeTabName): void;
}

function SidebarLink({
  name,
  label,
  icon,
  activeName,
  onSelect,
}: OfficeDestination & SidebarProps) {
  const styles = useStyles();
  const { isDesktop, controlHeight } = useWindowSize();
  const isActive = name === activeName;
  const color = isActive ? 'onHighlight' : 'secondaryText';
  return (
    <Touchable
      aria-label={isDesktop ? undefined : label}
      feedback={isActive ? 'opacity' : 'fill'}
      style={[styles.link, isActive && styles.activeLink, { minHeight: controlHeight }]}
      onPress={() => onSelect(name)}
    >
      <Icon name={icon} color={color} />
      {isDesktop && (
        <Column flex={1}>
          <AppText variant="navigation" color={color} numberOfLines={1}>
            {label}
          </AppText>
        </Column>
      )}
      {name === 'Attention' && (
        <View style={!isDesktop && styles.cornerBadge}>
          <AttentionCount />
        </View>
      )}
    </Touchable>
  );
}

function AccountCard({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const { user } = useProfile();
  const { isDesktop } = useWindowSize();
  const signOut = useSignOut();
  if (!isDesktop) {
    return (
      <Touchable aria-label="Account" onPress={onPress}>
        <UserAvatar displayName={user.displayName} size={46} />
      </Touchable>
    );
  }
  return (
    <View style={styles.accountCard}>
      <Touchable style={styles.accountLink} onPress={onPress}>
        <UserAvatar displayName={user.displayName} />
        <Column flex={1}>
          <AppText variant="smallStrong" color="paper" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="paper">
            {ROLE_NAMES[user.role]}
          </AppText>
        </Column>
      </Touchable>
      <IconButton icon="logout" label="Sign out" color="paper" onPress={signOut} />
    </View>
  );
}

export function Sidebar(props: SidebarProps) {
  const styles = useStyles();
  const { company } = useProfile();
  const { isDesktop } = useWindowSize();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View
      role="navigation"
      style={[styles.sidebar, isDesktop && styles.labelledSidebar, { paddingBottom }]}
    >
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <Row gap="md" style={styles.brand}>
          <Logo size={38} />
          {isDesktop && (
            <Column flex={1}>
              <AppText variant="title">Brewslip</AppText>
              <SecondaryText variant="caption" numberOfLines={1}>
                {company.name}
              </SecondaryText>
            </Column>
          )}
        </Row>
        {DESTINATION_GROUPS.map(({ label, destinations }) => (
          <View key={label}>
            {isDesktop && (
              <AppText variant="overline" color="secondaryText" style={styles.groupLabel}>
                {label}
              </AppText>
            )}
            {destinations.map(destination => (
              <SidebarLink key={destination.name} {...destination} {...props} />
            ))}
          </View>
        ))}
        <Column gap="sm" justify="flex-end" style={styles.footer}>
          <SidebarLink {...SETTINGS_DESTINATION} {...props} />
          <AccountCard onPress={() => props.onSelect('Account')} />
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  sidebar: { borderRightWidth: 1, borderRightColor: palette.track },
  labelledSidebar: { width: 244 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  brand: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
  groupLabel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.pill,
  },
  activeLink: { backgroundColor: palette.highlight },
  cornerBadge: { position: 'absolute', top: -spacing.xs, right: -spacing.sm },
  footer: { flexGrow: 1 },
  accountCard: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.ink,
    borderRadius: cornerRadius.dialog,
  },
  accountLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
}));
