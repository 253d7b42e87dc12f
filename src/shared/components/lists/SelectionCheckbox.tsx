import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../design/tokens';
import { Icon } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import type { Selection } from './useSelection';

interface SelectionCheckboxProps {
  label: string;
  ids: string[];
  selection: Selection;
}

/** Selects or deselects all of `ids`. */
export function SelectionCheckbox({ label, ids, selection }: SelectionCheckboxProps) {
  const isChecked = ids.every(id => selection.selectedIds.has(id));
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={() => selection.setSelected(ids, !isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'inputBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
