import type { CloudProvider } from '@weft/domain';

export function createDropboxProvider(): CloudProvider | null {
  return null;
}
