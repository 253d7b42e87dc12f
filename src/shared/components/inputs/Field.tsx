import type { PropsWithChildren } from 'react';
import { useErrorAnnouncement } from '../../feedback/useErrorAnnouncement';
import { AppText, SecondaryText } from '../basic/AppText';
import { Icon } from '../basic/Icon';
import { Column, Row } from '../layout/Flex';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  useErrorAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <Icon name="alert-circle-outline" size={16} color="error" />
      <AppText variant="small" color="error">
        {message}
      </AppText>
    </Row>
  );
}

/** A permanent label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="xs">
      <AppText variant="smallStrong">{label}</AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? <SecondaryText>{hint}</SecondaryText> : null}
    </Column>
  );
}
