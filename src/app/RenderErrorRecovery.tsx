import { Component, type PropsWithChildren } from 'react';
import { Button } from '../shared/components/basic/Button';
import { MessagePanel } from '../shared/components/states/MessagePanel';

function RecoveryPanel({ onRestart }: { onRestart(): void }) {
  return (
    <MessagePanel
      icon="coffee-off-outline"
      tone="error"
      title="Something went wrong"
      message="Your drafts and signed reports are safe on this device."
    >
      <Button icon="refresh" label="Restart Brewslip" onPress={onRestart} />
    </MessagePanel>
  );
}

/** Catches a render error. Restarting mounts the children again, which reloads local storage. */
export class RenderErrorRecovery extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RecoveryPanel onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
