import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStackNavigation } from '../../../core/navigation/routes';
import { emailSchema } from '../../../domain/company/user';
import { AppText } from '../../../shared/components/basic/AppText';
import { Button } from '../../../shared/components/basic/Button';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { FormTextField } from '../../../shared/components/inputs/FormTextField';
import { useInputStyles } from '../../../shared/components/inputs/InputBox';
import { Notice } from '../../../shared/components/states/Notice';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/EmailField';
import { TIMEOUT_MESSAGE } from '../data/authErrors';
import { useSessionController } from '../data/sessionContext';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen() {
  const navigation = useStackNavigation();
  const sessionController = useSessionController();
  const inputStyles = useInputStyles();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAsyncAction(
    () => form.handleSubmit(({ email, password }) => sessionController.signIn(email, password))(),
    { errorDisplay: 'inline' },
  );

  return (
    <AuthLayout>
      <AppText role="heading" variant="title">
        Sign in
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock-outline"
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        secureTextEntry={!isPasswordVisible}
        onSubmitEditing={() => signIn.runAction()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            style={inputStyles.trailingButton}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {signIn.errorMessage ? <Notice tone="error" message={signIn.errorMessage} /> : null}
      <Button
        label={signIn.errorMessage === TIMEOUT_MESSAGE ? 'Retry' : 'Sign in'}
        trailingIcon="arrow-right"
        isBusy={signIn.isRunning}
        onPress={signIn.runAction}
      />
      <Button
        variant="link"
        label="Forgot password?"
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
