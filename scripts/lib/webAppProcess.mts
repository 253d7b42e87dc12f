// The child process of `serveWebApp`. It sends its URL to the parent and exits when the IPC
// channel closes, so it cannot outlive the parent.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { build, preview, type InlineConfig } from 'vite';

const outputDirectory = path.resolve('.cache/web', String(process.pid));
process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
process.once('disconnect', () => process.exit());

const config: InlineConfig = {
  configFile: 'dev/browser/vite.config.mts',
  logLevel: 'error',
  build: { outDir: outputDirectory, reportCompressedSize: false },
  preview: { port: 0 },
};
await build(config);
const { resolvedUrls } = await preview(config);
if (!resolvedUrls) {
  throw new Error('The preview server has no resolvedUrls');
}
process.send?.(new URL(resolvedUrls.local[0]).origin);
