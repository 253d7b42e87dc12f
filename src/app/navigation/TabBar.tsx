import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../shared/components/basic/AppText';
import { Icon, type IconName } from '../../shared/components/basic/Icon';
import { Touchable } from '../../shared/components/basic/Touchable';
import { createStyleHook } from '../../shared/design/palette';
import { cornerRadius, spacing } from '../../shared/design/tokens';

export interface Destination<Name extends string> {
  name: Name;
  label: string;
  icon: IconName;
}

interface TabBarProps<Name extends string> {
  tabs: (Destination<Name> & { badgeCount?: number })[];
  activeName: string;
  onSelect(name: Name): void;
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

export function TabBar<Name extends string>({ tabs, activeName, onSelect }: TabBarProps<Name>) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map(({ name, label, icon, badgeCount }) => {
        const color = name === activeName ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount ? undefined : label}
            aria-selected={name === activeName}
            style={styles.tab}
            onPress={() => onSelect(name)}
          >
            <View style={[styles.icon, name === activeName && styles.activeIcon]}>
              <Icon name={icon} size={24} color={color} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </AppText>
            {badgeCount ? (
              <AppText variant="captionStrong" color="error" style={styles.badge}>
                {badgeCount > 99 ? '99+' : badgeCount}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: { paddingHorizontal: spacing.lg, paddingVertical: 2, borderRadius: cornerRadius.pill },
  activeIcon: { backgroundColor: palette.tile },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '55%',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    backgroundColor: palette.errorFill,
    borderRadius: cornerRadius.card,
  },
}));
