import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../design/palette';
import { textVariants, type ColorName, type TextVariant } from '../../design/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create(textVariants);

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        styles.text,
        variantStyles[variant],
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

export function SecondaryText(props: AppTextProps) {
  return <AppText variant="small" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
