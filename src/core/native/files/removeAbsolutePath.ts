import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** `unlink` rejects for a missing path, with a different code on each platform. */
export async function removeAbsolutePath(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
