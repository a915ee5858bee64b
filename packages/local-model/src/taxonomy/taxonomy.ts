import { getThreadNameKey } from '@weft/domain';

import type { DomainDefinition, TopicDefinition } from './taxonomy-schema';

export interface Topic {
  title: string;
  emoji: string;
  category: NonNullable<TopicDefinition['category']>;
  /** Null when the topic is itself a domain. */
  domain: Topic | null;
  titleVariants: { title: string; patterns: KeywordPattern[] }[];
  includedTitles: readonly string[];
  owner: TopicDefinition['owner'];
}

export interface KeywordPattern {
  terms: string[];
  requiredTag: 'noun' | 'verb' | null;
}

/** A keyword that belongs to no topic is an idiom. */
export interface Keyword extends KeywordPattern {
  strongTopics: Topic[];
  weakTopics: Topic[];
}

/** A node of the trie of keywords, which has one edge per term. */
export interface KeywordNode {
  keywords: Keyword[];
  children?: Map<string, KeywordNode>;
}

export interface Taxonomy {
  topics: Topic[];
  /** The topics by the `getThreadNameKey` of their title and of each variant. */
  topicsByNameKey: Map<string, Topic>;
  keywordTrie: KeywordNode;
}

function parseKeywords(keywords: string | undefined): KeywordPattern[] {
  if (!keywords) return [];
  return keywords.split(',').map((keyword) => {
    const [phrase = '', tagCode] = keyword.trim().split('/');
    const requiredTag = tagCode === 'n' ? 'noun' : tagCode === 'v' ? 'verb' : null;
    return { terms: phrase.split(/\s+/), requiredTag };
  });
}

function insertKeyword(keywordTrie: KeywordNode, { terms, requiredTag }: KeywordPattern): Keyword {
  let node = keywordTrie;
  for (const term of terms) {
    node.children ??= new Map();
    const child = node.children.get(term) ?? { keywords: [] };
    node.children.set(term, child);
    node = child;
  }
  const existingKeyword = node.keywords.find((keyword) => keyword.requiredTag === requiredTag);
  if (existingKeyword) return existingKeyword;
  const keyword = { terms, requiredTag, strongTopics: [], weakTopics: [] };
  node.keywords.push(keyword);
  return keyword;
}

function addTopic(taxonomy: Taxonomy, definition: TopicDefinition, domain: Topic | null): Topic {
  const topic: Topic = {
    title: definition.title,
    emoji: definition.emoji,
    category: definition.category ?? 'story',
    domain,
    titleVariants: Object.entries(definition.titleVariants ?? {}).map(([title, keywords]) => ({
      title,
      patterns: parseKeywords(keywords),
    })),
    includedTitles: definition.includes ?? [],
    owner: definition.owner ?? domain?.owner,
  };
  for (const pattern of parseKeywords(definition.strong)) {
    insertKeyword(taxonomy.keywordTrie, pattern).strongTopics.push(topic);
  }
  for (const pattern of parseKeywords(definition.weak)) {
    insertKeyword(taxonomy.keywordTrie, pattern).weakTopics.push(topic);
  }
  for (const { title } of [topic, ...topic.titleVariants]) {
    taxonomy.topicsByNameKey.set(getThreadNameKey(title), topic);
  }
  taxonomy.topics.push(topic);
  return topic;
}

/** `idioms` are keywords whose words are evidence for no topic. */
export function compileTaxonomy(domains: readonly DomainDefinition[], idioms = ''): Taxonomy {
  const taxonomy: Taxonomy = {
    topics: [],
    topicsByNameKey: new Map(),
    keywordTrie: { keywords: [] },
  };
  for (const domainDefinition of domains) {
    const domain = addTopic(taxonomy, domainDefinition, null);
    for (const definition of domainDefinition.topics) addTopic(taxonomy, definition, domain);
  }
  for (const pattern of parseKeywords(idioms)) insertKeyword(taxonomy.keywordTrie, pattern);
  return taxonomy;
}

/** Returns the keywords whose terms are the space-separated words of `phrase`. */
export function findKeywords({ keywordTrie }: Taxonomy, phrase: string): readonly Keyword[] {
  let node: KeywordNode | undefined = keywordTrie;
  for (const term of phrase.split(' ')) node = node?.children?.get(term);
  return node?.keywords ?? [];
}
