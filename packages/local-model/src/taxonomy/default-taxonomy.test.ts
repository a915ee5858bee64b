import { getThreadNameKey } from '@weft/domain';
import { uniq } from 'es-toolkit';

import { DEFAULT_TAXONOMY, DOMAIN_DEFINITIONS } from './default-taxonomy';
import { domainDefinitionSchema } from './taxonomy-schema';

const SENSITIVE_LABEL_PATTERN =
  /addict|adhd|alcoholi|allerg|alzheimer|anorexi|anxi|apno?ea|arthritis|asthma|autis|buddhis|burnout|cancer|chronic|colitis|covid|crohn|dementia|depress|diabet|disorder|divorce|endometriosis|epilep|fertility|fibromyalgia|gambling|gender|ibs|immigration|insomnia|ivf|jewish|lupus|menopause|mental|migraine|panic|pcos|pregnan|sober|sobriety|stroke|thyroid|transition/i;

describe('DEFAULT_TAXONOMY', () => {
  const { topics } = DEFAULT_TAXONOMY;
  const titles = topics.map((topic) => topic.title);

  it.each(DOMAIN_DEFINITIONS)('has a valid definition of $title', (definition) => {
    expect(domainDefinitionSchema.safeParse(definition).error?.issues).toBeUndefined();
  });

  it('has unique titles', () => {
    const nameKeys = titles.map(getThreadNameKey);
    expect(nameKeys).toEqual(uniq(nameKeys));
  });

  it('includes only topics that exist', () => {
    const includedTitles = topics.flatMap((topic) => topic.includedTitles);
    expect(includedTitles.filter((title) => !titles.includes(title))).toEqual([]);
  });

  it('has no default title with a sensitive label', () => {
    expect(titles.filter((title) => SENSITIVE_LABEL_PATTERN.test(title))).toEqual([]);
  });

  it('selects a title with a sensitive label only by keywords that contain the label', () => {
    const invalidVariants = topics
      .flatMap((topic) => topic.titleVariants)
      .filter(({ title, patterns }) => {
        const label = SENSITIVE_LABEL_PATTERN.exec(title)?.[0].toLowerCase();
        return label && !patterns.every(({ terms }) => terms.join(' ').includes(label));
      });
    expect(invalidVariants).toEqual([]);
  });
});
