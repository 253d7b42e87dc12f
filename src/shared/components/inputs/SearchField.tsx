import { StyleSheet } from 'react-native';
import { useWindowSize } from '../../design/windowSize';
import { IconButton } from '../basic/IconButton';
import { InputBox, useInputStyles } from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const inputStyles = useInputStyles();
  const { controlHeight, isWide, isDesktop } = useWindowSize();
  return (
    <InputBox
      icon="magnify"
      aria-label="Search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={[{ minHeight: controlHeight }, isWide && styles.wideBox]}
      variant={isDesktop ? 'small' : 'body'}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="secondaryText"
            style={inputStyles.trailingButton}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wideBox: { flexGrow: 1, minWidth: 280 },
});
