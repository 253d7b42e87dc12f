/** A failure that the developer can fix, reported in one line without a stack trace. */
export class UsageError extends Error {}

export function runMain(main: () => Promise<number | void>): void {
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof UsageError ? error.message : error);
      process.exit(1);
    },
  );
}
