import { useWindowSize } from '../../design/windowSize';
import { Button, type ButtonProps } from '../basic/Button';
import type { IconName } from '../basic/Icon';
import { IconButton } from '../basic/IconButton';

/** A button for a page header. Below desktop width it shows only its icon. */
export function HeaderButton(props: ButtonProps & { icon: IconName }) {
  if (useWindowSize().isDesktop) {
    return <Button {...props} />;
  }
  return (
    <IconButton
      icon={props.icon}
      label={props.label}
      disabled={props.isDisabled}
      isBusy={props.isBusy}
      onPress={props.onPress}
    />
  );
}
