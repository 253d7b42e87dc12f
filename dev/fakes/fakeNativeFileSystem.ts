// Replaces @dr.pogodin/react-native-fs in tests, on a temporary directory. Where Android and iOS
// differ, it has the stricter behaviour.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/brewslip-`);
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

export const DocumentDirectoryPath = fs.mkdtempSync(`${rootDirectory}/documents-`);
export const CachesDirectoryPath = fs.mkdtempSync(`${rootDirectory}/caches-`);

/** The library removes the scheme, but does not decode percent-encoding. */
function removeScheme(path: string): string {
  return path.replace(/^file:\/\//, '');
}

export async function exists(path: string): Promise<boolean> {
  return fs.existsSync(removeScheme(path));
}

export async function stat(path: string): Promise<{ size: number }> {
  return fs.statSync(removeScheme(path));
}

export async function mkdir(path: string): Promise<void> {
  fs.mkdirSync(removeScheme(path), { recursive: true });
}

export async function readFile(path: string, encoding: BufferEncoding = 'utf8'): Promise<string> {
  return fs.readFileSync(removeScheme(path), encoding);
}

export async function writeFile(
  path: string,
  content: string,
  encoding: BufferEncoding = 'utf8',
): Promise<void> {
  fs.writeFileSync(removeScheme(path), content, encoding);
}

export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  fs.copyFileSync(removeScheme(sourcePath), removeScheme(targetPath), fs.constants.COPYFILE_EXCL);
  await unlink(sourcePath);
}

export async function unlink(path: string): Promise<void> {
  fs.rmSync(removeScheme(path), { recursive: true });
}

export async function hash(path: string, algorithm: string): Promise<string> {
  return createHash(algorithm)
    .update(fs.readFileSync(removeScheme(path)))
    .digest('hex');
}
