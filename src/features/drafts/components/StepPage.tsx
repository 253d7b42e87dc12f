import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/basic/AppText';
import { Row } from '../../../shared/components/layout/Flex';
import { Page } from '../../../shared/components/layout/Page';
import { createStyleHook } from '../../../shared/design/palette';
import { cornerRadius, spacing } from '../../../shared/design/tokens';

const STEP_NUMBERS = [1, 2, 3, 4] as const;

interface StepPageProps extends PropsWithChildren {
  title: string;
  stepNumber: (typeof STEP_NUMBERS)[number];
  footer?: ReactNode;
}

/** A page of the report flow: customer, machine, form, signatures. */
export function StepPage({ stepNumber, children, ...pageProps }: StepPageProps) {
  const styles = useStyles();
  const stepText = `Step ${stepNumber} of ${STEP_NUMBERS.length}`;
  return (
    <Page
      {...pageProps}
      actions={
        <AppText variant="smallStrong" color="accent">
          {stepText}
        </AppText>
      }
    >
      <Row aria-hidden gap="xs" style={styles.progress}>
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[
              styles.step,
              number < stepNumber && styles.completedStep,
              number === stepNumber && styles.currentStep,
            ]}
          />
        ))}
      </Row>
      {children}
    </Page>
  );
}

const useStyles = createStyleHook(palette => ({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  step: { flex: 1, height: 5, borderRadius: cornerRadius.pill, backgroundColor: palette.track },
  completedStep: { backgroundColor: palette.primary },
  currentStep: { backgroundColor: palette.chart },
}));
