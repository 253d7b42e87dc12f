import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowSize } from '../../design/windowSize';
import { Column } from './Flex';

interface SplitColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The width of the left column relative to the right one. */
  ratio?: number;
}

/** Two columns on a desktop; otherwise `left` above `right`. */
export function SplitColumns({ left, right, ratio = 1 }: SplitColumnsProps) {
  const { isDesktop } = useWindowSize();
  return (
    <Column gap="lg" style={isDesktop && styles.sideBySide}>
      <Column gap="lg" flex={isDesktop ? ratio : undefined}>
        {left}
      </Column>
      <Column gap="lg" flex={isDesktop ? 1 : undefined}>
        {right}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
