import { useIsOnline } from '../../../core/services/servicesContext';
import { createStyleHook } from '../../design/palette';
import { spacing } from '../../design/tokens';
import { AppText } from '../basic/AppText';
import { Icon } from '../basic/Icon';
import { Row } from '../layout/Flex';

export function OfflineBanner({ message }: { message: string }) {
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} color="warning" />
      <AppText variant="smallStrong" color="warning">
        {message}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(palette => ({
  banner: {
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: palette.warningFill,
  },
}));
