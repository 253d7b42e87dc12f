import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../design/palette';
import { cornerRadius, TONES, type ColorName, type Tone } from '../../design/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ name, size = 40, tone = 'accent' }: IconTileProps) {
  const backgroundColor = usePalette()[TONES[tone].fill];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size * 0.55} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius.card },
});
