import { watch } from 'chokidar';
import { runCommand } from './childProcesses';

const SOURCE_DIRECTORIES = ['functions/src', 'src/domain'];
const DEBOUNCE_MS = 200;

/**
 * Rebuilds functions/lib, which the emulator reloads, whenever its source changes. esbuild prints
 * a failed build and keeps the last bundle.
 */
export function watchFunctions(): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  watch(SOURCE_DIRECTORIES, { ignoreInitial: true }).on('all', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(
      () => void runCommand(process.execPath, ['functions/bundle.js']),
      DEBOUNCE_MS,
    );
  });
}
