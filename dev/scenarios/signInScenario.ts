import { DEMO_PASSWORD } from '../demo/demoLogins';
import { clickControl, submitSignIn, waitForText } from './pageActions';
import { signInToDemo, type ScenarioContext } from './scenario';

export async function runSignInScenario({ page, recordScreen }: ScenarioContext): Promise<void> {
  await waitForText(page, 'Forgot password?');
  await recordScreen('sign-in', 'office');
  await clickControl(page, 'Sign in');
  await waitForText(page, 'Enter your password');
  await recordScreen('sign-in-invalid');

  await page.context().setOffline(true);
  await submitSignIn(page, 'anna@example.com', DEMO_PASSWORD);
  await waitForText(page, 'You are offline');
  await recordScreen('sign-in-offline');
  await page.context().setOffline(false);

  await clickControl(page, 'Forgot password?');
  await recordScreen('password-reset', 'phone');
  await clickControl(page, 'Send link');
  await waitForText(page, 'Check your inbox');
  await recordScreen('password-reset-done');
  await clickControl(page, 'Back to sign-in');

  await submitSignIn(page, 'inactive@example.com', DEMO_PASSWORD);
  await waitForText(page, 'Subscription inactive');
  await recordScreen('blocked-subscription', 'phone');
  await clickControl(page, 'Back to sign-in');
  await submitSignIn(page, 'deactivated@example.com', DEMO_PASSWORD);
  await waitForText(page, 'Account deactivated');
  await recordScreen('blocked-user');
  await clickControl(page, 'Back to sign-in');

  await signInToDemo(page, 'ben@example.com');
  await page.goto('/?capture=off');
  await waitForText(page, 'Synced');
  await recordScreen('my-reports-on-the-web', 'office');

  await page.route(/getSubscriptionState/, () => {});
  await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await page.reload();
  await waitForText(page, 'Go online to continue');
  await recordScreen('connection-required', 'phone');
}
