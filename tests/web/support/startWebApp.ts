import { serveWebApp, type WebApp } from '../../../scripts/lib/webApp';
import { registerCleanup } from '../../support/cleanup';
import { TEST_SUITE } from '../../support/testSuite';

/** Serves the browser preview until the current test ends, or the file when called in `beforeAll`. */
export async function startWebApp(suite = TEST_SUITE): Promise<WebApp> {
  const webApp = await serveWebApp(suite);
  registerCleanup(webApp.stop);
  return webApp;
}
