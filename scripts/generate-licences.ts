// Writes the notices that the Licences screen shows, for every package in the production bundles.
import { uniq } from 'es-toolkit';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listBundleSources, PLATFORMS } from './bundle-sources';

const OUTPUT_PATH = 'apps/mobile/src/features/about/generated/licences.json';
const LEXICON_DIRECTORY = 'packages/local-model/src/analysis/generated';
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

function readNotices(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8').trim())
    .join('\n\n');
}

const packageDirectories = uniq(
  PLATFORMS.flatMap(listBundleSources).flatMap(
    (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? [],
  ),
);
const licences = packageDirectories.sort().map((directory) => {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  return { name, licence: String(license), notice: readNotices(directory) };
});
licences.unshift({
  name: 'WordNet and GloVe word lists',
  licence: 'WordNet licence, PDDL',
  notice: readNotices(LEXICON_DIRECTORY),
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 1)}\n`);
