import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { UsageError } from './commandLine';

/** Runs a command with this process's standard streams and returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<number> {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

export async function runRequiredCommand(command: string, commandArguments: string[]) {
  const exitCode = await runCommand(command, commandArguments);
  if (exitCode !== 0) {
    throw new UsageError(
      `"${command} ${commandArguments.join(' ')}" exited with code ${exitCode}.`,
    );
  }
}

/** Resolves on Ctrl-C, a termination request or a closed terminal. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}

interface ServerOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  name: string;
  command: string;
  commandArguments: string[];
  logPath: string;
  /** The output that signals readiness. */
  readyText: string;
}

export interface ServerProcess {
  /** Rejects when the process exits first. */
  ready: Promise<void>;
  /** Rejects when the process exits without a call to `stop`; otherwise stays pending. */
  failure: Promise<never>;
  stop(): Promise<void>;
}

export function startServerProcess(options: ServerOptions): ServerProcess {
  // A detached child does not receive the terminal's Ctrl-C. It gets exactly one signal from
  // `stop`; a second one would make the Firebase CLI skip its export and leave Java running.
  const child = spawn(options.command, options.commandArguments, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const log = createWriteStream(options.logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  let isStopping = false;
  const exit = once(child, 'exit');
  const failure = new Promise<never>((_resolve, reject) => {
    child.once('exit', () => {
      if (!isStopping) {
        reject(new UsageError(`${options.name} exited unexpectedly. See ${options.logPath}`));
      }
    });
  });
  const readyOutput = new Promise<void>(resolve => {
    child.stdout.on('data', (chunk: Buffer) => {
      if (chunk.includes(options.readyText)) {
        resolve();
      }
    });
  });

  return {
    ready: Promise.race([readyOutput, failure]),
    failure,
    async stop() {
      isStopping = true;
      child.kill('SIGINT');
      await exit;
    },
  };
}
