import type { Locator, Page } from 'playwright-core';

/** Finds a button, tab, radio button or checkbox by the start of its accessible name. */
export function findControl(page: Page, name: string | RegExp): Locator {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}`) : name;
  return (['button', 'tab', 'radio', 'checkbox'] as const)
    .map(role => page.getByRole(role, { name: pattern }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

export async function clickControl(page: Page, name: string | RegExp): Promise<void> {
  await findControl(page, name).click();
}

export async function clickDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').last().getByRole('button', { name }).first().click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickControl(page, 'Sign in');
}

export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Navigates within the running app, which also works offline. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForPaint(page);
}

export async function scanCode(page: Page, code: string): Promise<void> {
  await fillField(page, 'Simulated code', code);
  await clickControl(page, 'Simulate scan');
}

export async function drawSignature(page: Page, label: string): Promise<void> {
  const canvas = page.getByRole('img', { name: label });
  await canvas.scrollIntoViewIfNeeded();
  const box = await canvas.boundingBox();
  if (!box) {
    throw new Error(`The canvas with label "${label}" is not visible`);
  }
  await page.mouse.move(box.x + 50, box.y + 75);
  await page.mouse.down();
  for (let step = 1; step <= 30; step += 0.5) {
    const amplitude = 42 - step;
    await page.mouse.move(
      box.x + 40 + step * 6 + 12 * Math.cos(step * 0.9),
      box.y + 75 - amplitude * Math.sin(step * 0.9),
    );
  }
  await page.mouse.up();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
