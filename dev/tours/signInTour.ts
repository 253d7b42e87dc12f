import { DEMO_PASSWORD } from '../demo/demoLogins';
import { clickControl, submitSignIn, waitForText } from './pageActions';
import { signInToDemo, type TourContext } from './tour';

export async function runSignInTour({ page, recordScene }: TourContext): Promise<void> {
  await waitForText(page, 'Forgot password?');
  await recordScene('sign-in', 'office');
  await clickControl(page, 'Sign in');
  await waitForText(page, 'Enter your password');
  await recordScene('sign-in-invalid');

  await page.context().setOffline(true);
  await submitSignIn(page, 'anna@example.com', DEMO_PASSWORD);
  await waitForText(page, 'You are offline');
  await recordScene('sign-in-offline');
  await page.context().setOffline(false);

  await clickControl(page, 'Forgot password?');
  await recordScene('password-reset', 'phone');
  await clickControl(page, 'Send link');
  await waitForText(page, 'Check your inbox');
  await recordScene('password-reset-done');
  await clickControl(page, 'Back to sign-in');

  await submitSignIn(page, 'inactive@example.com', DEMO_PASSWORD);
  await waitForText(page, 'Subscription inactive');
  await recordScene('blocked-subscription', 'phone');
  await clickControl(page, 'Back to sign-in');
  await submitSignIn(page, 'deactivated@example.com', DEMO_PASSWORD);
  await waitForText(page, 'Account deactivated');
  await recordScene('blocked-user');
  await clickControl(page, 'Back to sign-in');

  await signInToDemo(page, 'ben@example.com');
  await page.goto('/?capture=off');
  await waitForText(page, 'Synced');
  await recordScene('my-reports-on-the-web', 'office');

  await page.route(/getSubscriptionState/, () => {});
  await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await page.reload();
  await waitForText(page, 'Go online to continue');
  await recordScene('connection-required', 'phone');
}
