import { fromByteArray } from 'base64-js';

export async function readAsBase64(source: Blob | Response): Promise<string> {
  return fromByteArray(new Uint8Array(await source.arrayBuffer()));
}
