import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette } from '../../design/palette';
import { cornerRadius } from '../../design/tokens';
import { SecondaryText } from '../basic/AppText';
import { Column } from '../layout/Flex';

export interface Progress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function LabelledProgress({ label, fraction }: Progress) {
  return (
    <Column gap="sm">
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          color={usePalette().chart}
          style={styles.bar}
        />
      </View>
      <SecondaryText>{label}</SecondaryText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: cornerRadius.pill },
});
