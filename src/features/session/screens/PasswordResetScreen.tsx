import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStackNavigation, type ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services/servicesContext';
import { emailSchema } from '../../../domain/company/user';
import { AppText, SecondaryText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { Notice } from '../../../shared/components/states/Notice';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/EmailField';
import { sendPasswordEmail } from '../data/sendPasswordEmail';

const resetFormSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const navigation = useStackNavigation();
  const services = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(resetFormSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });

  async function sendLink({ email }: { email: string }) {
    await sendPasswordEmail(services, email);
    setRecipient(email);
  }

  const submission = useAsyncAction(() => form.handleSubmit(sendLink)(), {
    errorDisplay: 'inline',
  });

  return (
    <AuthLayout>
      <AppText role="heading" variant="title">
        Reset password
      </AppText>
      {recipient ? (
        <Notice
          tone="success"
          icon="email-check-outline"
          title="Check your inbox"
          message={`If ${recipient} has an account, a link is on its way.`}
        />
      ) : (
        <>
          <SecondaryText>We’ll e-mail you a link to choose a new password.</SecondaryText>
          <EmailField
            control={form.control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => submission.runAction()}
          />
          {submission.errorMessage ? (
            <Notice tone="error" message={submission.errorMessage} />
          ) : null}
          <Button label="Send link" isBusy={submission.isRunning} onPress={submission.runAction} />
        </>
      )}
      <Button variant="link" label="Back to sign-in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
