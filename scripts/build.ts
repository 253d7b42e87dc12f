import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import projectOptions from '../firebase-project.json';
import { runRequiredCommand } from './lib/childProcesses';
import { runMain } from './lib/commandLine';
import {
  assertReleaseModules,
  readEsbuildModules,
  readSourceMapModules,
} from './lib/releaseModules';

async function buildFunctions(): Promise<void> {
  await runRequiredCommand(process.execPath, ['functions/bundle.js']);
  assertReleaseModules('functions/lib', readEsbuildModules('functions/lib/index.js'));
}

async function buildWebApp(): Promise<void> {
  const assetDirectory = 'dist/web/assets';
  await runRequiredCommand('vite', ['build', '--sourcemap=hidden']);
  const sourceMapPaths = readdirSync(assetDirectory)
    .filter(fileName => fileName.endsWith('.map'))
    .map(fileName => path.join(assetDirectory, fileName));
  assertReleaseModules('dist/web', sourceMapPaths.flatMap(readSourceMapModules));
  // dist/web is published as it is, and the maps contain the source.
  sourceMapPaths.forEach(sourceMapPath => rmSync(sourceMapPath));
}

async function buildPhoneBundle(platform: 'android' | 'ios', bundleName: string): Promise<void> {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, bundleName);
  mkdirSync(outputDirectory, { recursive: true });
  await runRequiredCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertReleaseModules(outputDirectory, readSourceMapModules(`${bundlePath}.map`));
}

runMain(async () => {
  rmSync('dist', { recursive: true, force: true });
  await buildFunctions();
  await buildWebApp();
  await buildPhoneBundle('android', 'index.android.bundle');
  await buildPhoneBundle('ios', 'main.jsbundle');
  console.log('Built functions/lib, dist/web, dist/android and dist/ios.');
  if (!projectOptions.projectId) {
    console.warn(
      'firebase-project.json has no projectId. Fill it in and rebuild before a release.',
    );
  }
});
