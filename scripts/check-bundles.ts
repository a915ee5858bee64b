// Fails unless both production bundles exist and their source maps list no dev or test module.
import { listBundleSources, PLATFORMS } from './bundle-sources';

const ENTRY_POINT = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|\.test\.tsx?$/;

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  // Also confirms that paths are relative to the repository root, as the pattern assumes.
  if (!sources.includes(ENTRY_POINT))
    throw new Error(`The ${platform} source map lacks ${ENTRY_POINT}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
