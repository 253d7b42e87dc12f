import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { EmulatorSuite } from '../../dev/emulatorSuites';

export interface WebApp {
  /** The origin, without a trailing slash. */
  url: string;
  stop(): Promise<void>;
}

/**
 * Builds dev/browser in production mode against `suite` and serves it on a free loopback port.
 * Vite is an ES module, which Jest cannot load, so it runs in a child process.
 */
export async function serveWebApp(suite: EmulatorSuite): Promise<WebApp> {
  const child = fork(path.join(__dirname, 'webAppProcess.mts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: 'production', EMULATOR_SUITE: suite.name },
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', message => resolve(String(message)));
    child.once('exit', exitCode => reject(new Error(`The web build exited with code ${exitCode}`)));
  });
  return {
    url,
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}
