import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createStyleHook, usePalette } from '../../design/palette';
import {
  cornerRadius,
  spacing,
  textVariants,
  TOUCH_TARGET_SIZE,
  type TextVariant,
} from '../../design/tokens';
import { Icon, type IconName } from '../basic/Icon';

const NUMBER_PAD_MODES: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  variant?: TextVariant;
  hasError?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A bordered text input without a label. */
export function InputBox({
  icon,
  leading,
  trailing,
  variant = 'body',
  hasError,
  boxStyle,
  style,
  ...props
}: InputBoxProps) {
  const styles = useInputStyles();
  const palette = usePalette();
  const { fontFamily, fontSize } = textVariants[variant];
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        hasError && styles.invalidBox,
        isFocused && (hasError ? styles.focusedInvalidBox : styles.focusedBox),
        boxStyle,
      ]}
    >
      {icon && <Icon name={icon} size={20} color="secondaryText" />}
      {leading}
      <TextInput
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        // An iOS number pad has a Done button only with this hint.
        enterKeyHint={NUMBER_PAD_MODES.includes(props.inputMode) ? 'done' : undefined}
        // iOS scrolls the page to a multi-line field only if the field does not scroll itself.
        scrollEnabled={false}
        {...props}
        style={[
          styles.input,
          { fontFamily, fontSize },
          props.multiline && styles.multilineInput,
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createStyleHook(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    backgroundColor: palette.card,
    borderColor: palette.inputBorder,
    borderWidth: 1,
    borderRadius: cornerRadius.card,
  },
  focusedBox: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalidBox: { borderColor: palette.error },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${palette.error}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: palette.text,
  },
  multilineInput: { minHeight: 80, paddingVertical: spacing.md, textAlignVertical: 'top' },
  /** Aligns an `IconButton` with the right edge without increasing the height of the box. */
  trailingButton: { marginRight: -spacing.md, marginVertical: -spacing.sm },
}));
