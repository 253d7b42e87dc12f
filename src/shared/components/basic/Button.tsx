import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { createStyleHook, usePalette } from '../../design/palette';
import { cornerRadius, spacing, type ColorName } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'error',
  link: 'accent',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of a row, at the height of a screen's main action. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, trailingIcon, ...props }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { controlHeight, isDesktop } = useWindowSize();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={props.isBusy}
      disabled={props.isDisabled || props.isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        styles[variant],
        { minHeight: props.isExpanded ? controlHeight + spacing.xs : controlHeight },
        props.isExpanded && styles.expanded,
        props.isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {props.isBusy && <ActivityIndicator aria-hidden size={18} color={palette[color]} />}
      {icon && !props.isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isDesktop || variant === 'link' ? 'smallStrong' : 'heading'}
        color={color}
        align="center"
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.button,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.inputBorder },
  danger: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.error },
  link: { paddingHorizontal: spacing.xs, gap: spacing.xs, minWidth: 44 },
  expanded: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
