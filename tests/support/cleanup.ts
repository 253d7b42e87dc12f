type CleanupTask = () => unknown;

const testCleanupTasks: CleanupTask[] = [];
const fileCleanupTasks: CleanupTask[] = [];
let isTestRunning = false;

async function runCleanupTasks(tasks: CleanupTask[]): Promise<void> {
  for (const task of tasks.splice(0).reverse()) {
    await task();
  }
}

/** Runs `task` after the current test, or after the file when called from `beforeAll`. */
export function registerCleanup(task: CleanupTask): void {
  (isTestRunning ? testCleanupTasks : fileCleanupTasks).push(task);
}

beforeEach(() => {
  isTestRunning = true;
});

afterEach(() => {
  isTestRunning = false;
  return runCleanupTasks(testCleanupTasks);
});

afterAll(() => runCleanupTasks(fileCleanupTasks));
