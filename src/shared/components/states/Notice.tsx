import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../design/palette';
import { cornerRadius, spacing, TONES, type Tone } from '../../design/tokens';
import { useErrorAnnouncement } from '../../feedback/useErrorAnnouncement';
import { AppText } from '../basic/AppText';
import { Icon, type IconName } from '../basic/Icon';
import { Column, Row } from '../layout/Flex';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted message within a page. The children are its actions. */
export function Notice({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps) {
  useErrorAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  const { color, fill } = TONES[tone];
  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: usePalette()[fill] }]}>
      <Row accessible gap="md" role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
        <Icon name={icon} color={color} />
        <Column flex={1}>
          {title ? (
            <AppText variant="heading" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="small" color={color}>
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', padding: spacing.md, borderRadius: cornerRadius.card },
});
