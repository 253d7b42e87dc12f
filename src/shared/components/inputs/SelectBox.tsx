import { AppText } from '../basic/AppText';
import { Icon, type IconName } from '../basic/Icon';
import { Touchable, type TouchableProps } from '../basic/Touchable';
import { Column } from '../layout/Flex';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './InputBox';

interface SelectBoxProps extends FieldProps, Pick<TouchableProps, 'ref' | 'onPress'> {
  valueText: string | undefined;
  icon?: IconName;
  isMuted?: boolean;
}

/** A field that shows a value and opens a picker. */
export function SelectBox({
  valueText,
  isMuted,
  icon = 'chevron-down',
  ref,
  onPress,
  ...fieldProps
}: SelectBoxProps) {
  const styles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        ref={ref}
        aria-label={`${fieldProps.label}: ${valueText ?? 'not chosen'}`}
        style={[styles.box, fieldProps.error !== undefined && styles.invalidBox]}
        onPress={onPress}
      >
        <Column flex={1}>
          <AppText color={valueText && !isMuted ? 'text' : 'secondaryText'} numberOfLines={1}>
            {valueText ?? 'Choose…'}
          </AppText>
        </Column>
        <Icon name={icon} size={20} color="secondaryText" />
      </Touchable>
    </Field>
  );
}
