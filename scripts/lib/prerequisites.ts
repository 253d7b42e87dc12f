import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { EMULATOR_HOST } from '../../dev/emulatorSuites';
import { UsageError } from './commandLine';

function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map(directory => path.join(directory, name)).find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` stub that exists without a runtime, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new UsageError('Java was not found on PATH. Install Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new UsageError(
      'The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools@14',
    );
  }
}

export function getChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new UsageError('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, EMULATOR_HOST, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(portsByService: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (!(await isPortFree(port))) {
      throw new UsageError(
        `Port ${port} (${serviceName}) is in use. Stop the process that holds it.`,
      );
    }
  }
}
