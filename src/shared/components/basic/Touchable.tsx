import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { createStyleHook } from '../../design/palette';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** "fill" tints the background of a row; "opacity" dims a control that has its own fill. */
  feedback?: 'fill' | 'opacity';
  children?: ReactNode;
}

export function Touchable({ style, feedback = 'opacity', ...props }: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const isFill = feedback === 'fill';
  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && !props.disabled && (isFill ? styles.hoveredFill : styles.hoveredOpacity),
        pressed && (isFill ? styles.pressedFill : styles.pressedOpacity),
      ]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(palette => ({
  hoveredFill: { backgroundColor: palette.hover },
  pressedFill: { backgroundColor: palette.divider },
  hoveredOpacity: { opacity: 0.9 },
  pressedOpacity: { opacity: 0.65 },
}));
