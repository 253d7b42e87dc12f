import { createStyleHook } from '../../design/palette';
import { cornerRadius, spacing } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText } from '../basic/AppText';
import { Icon, type IconName } from '../basic/Icon';
import { Touchable, type TouchableProps } from '../basic/Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, trailingIcon, isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  const minHeight = useWindowSize().controlHeight;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isSelected && styles.selectedChip, { minHeight }]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="smallStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.card,
    borderColor: palette.track,
    borderWidth: 1,
    borderRadius: cornerRadius.pill,
  },
  selectedChip: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
