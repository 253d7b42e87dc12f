import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../design/palette';
import { cornerRadius, spacing, TONES, type Tone } from '../../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusPillProps {
  label: string;
  icon?: IconName;
  tone: Tone;
}

export function StatusPill({ label, icon, tone }: StatusPillProps) {
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.pill,
  },
});
