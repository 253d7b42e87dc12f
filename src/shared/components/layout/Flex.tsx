import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../design/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: FlexProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
