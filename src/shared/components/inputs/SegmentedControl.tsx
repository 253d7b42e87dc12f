import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, usePalette } from '../../design/palette';
import { cornerRadius, spacing, TONES, type Tone } from '../../design/tokens';
import { useWindowSize } from '../../design/windowSize';
import { AppText } from '../basic/AppText';
import { Icon, type IconName } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The icon and tone apply while the segment is selected. */
  icon?: IconName;
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | boolean>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  const { controlHeight: minHeight, isWide } = useWindowSize();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, { minHeight }, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const { color, fill } = TONES[segment.tone ?? 'accent'];
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${segment.label}`}
            style={[
              styles.segment,
              !isWide && styles.equalSegment,
              isSelected && { backgroundColor: palette[fill] },
            ]}
            onPress={() => onChange(segment.value)}
          >
            {isSelected && segment.icon && <Icon name={segment.icon} size={18} color={color} />}
            <AppText variant="smallStrong" color={isSelected ? color : 'text'} numberOfLines={1}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderColor: palette.inputBorder,
    borderWidth: 1,
    borderRadius: cornerRadius.button,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  equalSegment: { flex: 1, paddingHorizontal: spacing.xs },
}));
