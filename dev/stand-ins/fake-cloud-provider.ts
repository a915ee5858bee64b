import type { CloudProvider } from '@weft/domain';

export function createFakeCloudProvider(): CloudProvider | null {
  return null;
}
