import { Logo } from '../shared/components/basic/Logo';
import { Column } from '../shared/components/layout/Flex';

/** Continues the native launch screen while local storage is read. */
export function LaunchView() {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Starting Brewslip"
      flex={1}
      align="center"
      justify="center"
    >
      <Logo size={96} />
    </Column>
  );
}
