import { StyleSheet } from 'react-native';
import type { ColorName } from '../../design/tokens';
import { AppText, SecondaryText } from '../basic/AppText';
import { Row } from './Flex';

interface KeyValueRowProps {
  label: string;
  /** The row is omitted when the value is empty. */
  value: string | null | undefined;
  color?: ColorName;
}

export function KeyValueRow({ label, value, color }: KeyValueRowProps) {
  if (!value) {
    return null;
  }
  return (
    <Row accessible gap="lg" align="flex-start">
      <SecondaryText style={styles.label}>{label}</SecondaryText>
      <AppText variant="smallStrong" color={color} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
