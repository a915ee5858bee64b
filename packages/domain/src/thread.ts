import { z } from 'zod';

import { timestampSchema } from './calendar-date';
import { idSchema } from './identifier';
import { collapseWhitespace, countGraphemes, exceedsGraphemeLimit } from './text';

export const MAX_THREAD_NAME_LENGTH = 40;
export const MAX_THREAD_DESCRIPTION_LENGTH = 200;

/** `light` is the stored Thread.colour; `dark` replaces it in dark mode. */
export const THREAD_COLOURS = [
  { name: 'Terracotta', light: '#A8512F', dark: '#EBA07E' },
  { name: 'Blue', light: '#38689A', dark: '#8FB9E6' },
  { name: 'Plum', light: '#86508A', dark: '#D2A3D6' },
  { name: 'Moss', light: '#4C7334', dark: '#A3CB88' },
  { name: 'Ochre', light: '#8A6414', dark: '#E0BE6E' },
  { name: 'Teal', light: '#1D7078', dark: '#7DCDD3' },
  { name: 'Rose', light: '#AB4068', dark: '#F0A0BC' },
  { name: 'Indigo', light: '#5557A8', dark: '#AEB0F0' },
  { name: 'Walnut', light: '#77573F', dark: '#CFB199' },
  { name: 'Slate', light: '#566570', dark: '#ACBCC7' },
] as const;

const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;
const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

export const threadSchema = z.object({
  id: idSchema,
  name: z.string(),
  colour: colourSchema,
  emoji: z.string().nullable(),
  description: z.string().nullable(),
  archived: z.boolean(),
  source: z.enum(['manual', 'suggestion']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

const optionalTextSchema = z
  .string()
  .nullable()
  .transform((text) => text?.trim() || null);

/** The rules for typed thread fields. The messages are shown beside the fields. */
export const threadInputSchema = z.object({
  name: z
    .string()
    .transform(collapseWhitespace)
    .refine((name) => name !== '', 'Give your thread a name.')
    .refine(
      (name) => !exceedsGraphemeLimit(name, MAX_THREAD_NAME_LENGTH),
      `Keep the name to ${MAX_THREAD_NAME_LENGTH} characters or fewer.`,
    ),
  colour: colourSchema,
  emoji: optionalTextSchema.refine(
    (emoji) => emoji === null || (countGraphemes(emoji) === 1 && EMOJI_PATTERN.test(emoji)),
    'Choose a single emoji.',
  ),
  description: optionalTextSchema.refine(
    (description) => !exceedsGraphemeLimit(description ?? '', MAX_THREAD_DESCRIPTION_LENGTH),
    `Keep the description to ${MAX_THREAD_DESCRIPTION_LENGTH} characters or fewer.`,
  ),
});
export type ThreadInput = z.infer<typeof threadInputSchema>;

/** Two thread names are duplicates when their keys are equal. Upper-casing folds ß and ς. */
export function getThreadNameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFKC')).toLowerCase().toUpperCase().normalize('NFKC');
}

/** Returns the first colour of THREAD_COLOURS with the fewest uses in `threads`. */
export function selectThreadColour(threads: readonly Pick<Thread, 'colour'>[]): string {
  const countUses = (colour: string) => threads.filter((thread) => thread.colour === colour).length;
  return THREAD_COLOURS.reduce((selected, candidate) =>
    countUses(candidate.light) < countUses(selected.light) ? candidate : selected,
  ).light;
}

/** Returns `thread` deleted at `deletedAt`, without content. */
export function createThreadTombstone(thread: Thread, deletedAt: number): Thread {
  return { ...thread, name: '', emoji: null, description: null, updatedAt: deletedAt, deletedAt };
}
