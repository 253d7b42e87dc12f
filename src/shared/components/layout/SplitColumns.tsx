import type { ReactNode } from 'react';
import { useWindowSize } from '../../design/windowSize';
import { Column, Row } from './Flex';

interface SplitColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The width of the left column relative to the right one. */
  ratio?: number;
}

/** Two columns on a desktop; otherwise `left` above `right`. */
export function SplitColumns({ left, right, ratio = 1 }: SplitColumnsProps) {
  if (!useWindowSize().isDesktop) {
    return (
      <Column gap="lg">
        {left}
        {right}
      </Column>
    );
  }
  return (
    <Row gap="lg" align="stretch">
      <Column gap="lg" flex={ratio}>
        {left}
      </Column>
      <Column gap="lg" flex={1}>
        {right}
      </Column>
    </Row>
  );
}
