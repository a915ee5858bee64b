import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['ios', 'android'];

/** Returns the module paths in the source map that `npm run build` wrote for `platform`. */
export function listBundleSources(platform: string): string[] {
  const directory = join('apps/mobile/dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}
