import { threadInputSchema } from '@weft/domain';
import { z } from 'zod';

const TERM_SOURCE = "(?:[a-z0-9&']+|#)";
const KEYWORD_SOURCE = `${TERM_SOURCE}(?:/[nv]|(?: ${TERM_SOURCE})*)`;

/**
 * Comma-separated keywords in lower case, without diacritics or hyphens. Each word of a keyword
 * matches a lemma or a written form, and `#` matches a number. `run/n` requires a noun and `run/v`
 * a verb.
 */
const keywordsSchema = z
  .string()
  .regex(new RegExp(`^${KEYWORD_SOURCE}(?:,\\s+${KEYWORD_SOURCE})*$`));
const titleSchema = threadInputSchema.shape.name;

const topicDefinitionSchema = z.strictObject({
  /** Unique, and part of the subject key. It names no diagnosis or other sensitive label. */
  title: titleSchema,
  emoji: z
    .string()
    .min(1)
    .refine((emoji) => threadInputSchema.shape.emoji.safeParse(emoji).success),
  /**
   * A `story` (the default) is notable whenever it recurs. An `individual` is one person or animal.
   * Most journals mention a `pastime` now and then, and a `routine` often.
   */
  category: z.enum(['story', 'individual', 'pastime', 'routine']).optional(),
  /** One of these is evidence enough. */
  strong: keywordsSchema,
  /** These count only in combination. */
  weak: keywordsSchema.optional(),
  /** Titles that replace `title` when the writer often uses their keywords. The first wins a tie. */
  titleVariants: z.record(titleSchema, keywordsSchema).optional(),
  /** The titles of topics that are part of this story when they occur around the same dates. */
  includes: z.array(z.string()).optional(),
  /**
   * The title when the story happens to someone else: one of `words` follows their name, or by
   * default a keyword follows their name with "'s". A domain passes it on to its topics.
   */
  owner: z
    .strictObject({ title: z.string().includes('{name}'), words: z.array(z.string()).optional() })
    .optional(),
});

/** The tests validate the bundled taxonomy against this schema, so that the phone need not. */
export const domainDefinitionSchema = topicDefinitionSchema.extend({
  topics: z.array(topicDefinitionSchema),
});

export type TopicDefinition = z.input<typeof topicDefinitionSchema>;
export type DomainDefinition = z.input<typeof domainDefinitionSchema>;
