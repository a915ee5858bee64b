import { z } from 'zod';

import { calendarDateSchema, timestampSchema } from './calendar-date';

/** A missing or invalid field takes its default without affecting the other fields. */
export const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean().catch(false),
  colourMode: z.enum(['system', 'light', 'dark']).catch('system'),
  themeId: z.string().catch('fern'),
  fontId: z.string().catch('newsreader'),
  moodPackId: z.string().catch('everyday'),
  analyticsEnabled: z.boolean().catch(true),
  lastSuggestionRun: timestampSchema.nullable().catch(null),
  lastBackupAt: timestampSchema.nullable().catch(null),
  /** Null until the user decides whether the system backup includes the journal. */
  systemBackupEnabled: z.boolean().nullable().catch(null),
  appLockEnabled: z.boolean().catch(false),
  memoriesEnabled: z.boolean().catch(true),
  memoryDismissedDate: calendarDateSchema.nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
