import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { getUserMessage, isConnectionError } from '../../../core/errors/userMessage';
import { spacing, type Tone } from '../../design/tokens';
import { AppText, SecondaryText } from '../basic/AppText';
import { Button } from '../basic/Button';
import { IconTile, type IconName } from '../basic/Icon';
import { Column, Row } from '../layout/Flex';

interface MessagePanelProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** Explains why there is no content. The children are the actions that lead on. */
export function MessagePanel({ icon, tone, title, message, children }: MessagePanelProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.panel}>
      <IconTile name={icon} tone={tone} size={56} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? <SecondaryText align="center">{message}</SecondaryText> : null}
      </Column>
      {children ? (
        <Row wrap justify="center">
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

export function NoMatchPanel({ onClear }: { onClear(): void }) {
  return (
    <MessagePanel
      icon="magnify"
      title="Nothing matches"
      message="Try other words or fewer filters."
    >
      <Button variant="secondary" label="Clear filters" onPress={onClear} />
    </MessagePanel>
  );
}

export function ErrorPanel({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <MessagePanel
      icon={isConnectionError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="error"
      title="This couldn’t be loaded"
      message={getUserMessage(error)}
    >
      <Button variant="secondary" icon="refresh" label="Retry" onPress={onRetry} />
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl },
  text: { maxWidth: 400, width: '100%' },
});
