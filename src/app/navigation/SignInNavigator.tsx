import { PasswordResetScreen } from '../../features/session/screens/PasswordResetScreen';
import { SignInScreen } from '../../features/session/screens/SignInScreen';
import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './ThemedNavigationContainer';

/** Has no linking, so the URL that a manager opened is still there after signing in. */
export function SignInNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
