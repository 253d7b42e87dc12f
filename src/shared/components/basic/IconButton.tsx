import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { cornerRadius, TOUCH_TARGET_SIZE, type ColorName } from '../../design/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style' | 'disabled'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  isBusy?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  disabled,
  isBusy,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={20} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
  disabled: { opacity: 0.35 },
});
