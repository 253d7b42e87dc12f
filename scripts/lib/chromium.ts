import { chromium, type Browser } from 'playwright-core';
import { getChromiumPath } from './prerequisites';

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: ['--disable-gpu', ...OFFLINE_ARGUMENTS, ...extraArguments],
    // Playwright's own handler exits the process before the emulators have stopped.
    handleSIGINT: false,
  });
}
