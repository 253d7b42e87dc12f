import type { PropsWithChildren } from 'react';
import { formatNumber } from '../../../domain/common/numberFormat';
import { AppText } from '../basic/AppText';
import { Button } from '../basic/Button';
import { Row } from '../layout/Flex';
import type { Selection } from './useSelection';

interface SelectionBarProps extends PropsWithChildren {
  selection: Selection;
  /** The ids of the listed items. */
  listedIds: string[];
}

/** The footer of a page with selected items. The children are the actions. */
export function SelectionBar({ selection, listedIds, children }: SelectionBarProps) {
  const { selectedIds, setSelected, clearSelection } = selection;
  return (
    <Row wrap flex={1} justify="space-between">
      <Row gap="md">
        <AppText variant="smallStrong">{`${formatNumber(selectedIds.size)} selected`}</AppText>
        {listedIds.some(id => !selectedIds.has(id)) && (
          <Button
            variant="link"
            label={`Select all ${formatNumber(listedIds.length)}`}
            onPress={() => setSelected(listedIds, true)}
          />
        )}
        <Button
          variant="link"
          label="Clear"
          accessibilityLabel="Clear selection"
          onPress={clearSelection}
        />
      </Row>
      <Row>{children}</Row>
    </Row>
  );
}
