import { readFileSync } from 'node:fs';
import path from 'node:path';
import { UsageError } from './commandLine';

const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'scripts', 'bench'];

/** Returns the absolute path of every module that the source map lists. */
export function readSourceMapModules(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.resolve(path.dirname(sourceMapPath), source));
}

/** esbuild starts each module of an unminified bundle with a comment that holds its path. */
export function readEsbuildModules(bundlePath: string): string[] {
  const pathComments = readFileSync(bundlePath, 'utf8').matchAll(/^\/\/ (\S+)$/gm);
  return [...pathComments].map(([, modulePath]) => path.resolve(modulePath));
}

export function assertReleaseModules(outputName: string, modulePaths: string[]): void {
  function listModulesIn(directory: string): string[] {
    const prefix = path.resolve(directory) + path.sep;
    return modulePaths.filter(modulePath => modulePath.startsWith(prefix));
  }

  // A change to the format of the module list would otherwise make the check below always pass.
  if (listModulesIn('src').length === 0) {
    throw new UsageError(`The module list of ${outputName} names no file in src.`);
  }
  const developmentModules = DEVELOPMENT_DIRECTORIES.flatMap(listModulesIn);
  if (developmentModules.length > 0) {
    throw new UsageError(
      `${outputName} contains development code: ${developmentModules.join(', ')}`,
    );
  }
}
