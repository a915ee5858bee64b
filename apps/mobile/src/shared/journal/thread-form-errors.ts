import { isRuleViolation, type ThreadInput } from '@weft/domain';
import { ZodError } from 'zod';

type ThreadFormErrors = Partial<Record<keyof ThreadInput | 'form', string>>;

/** Maps the rejection of a thread use case to one message per field. */
export function getThreadFormErrors(error: unknown): ThreadFormErrors {
  if (!error || isRuleViolation(error, 'threadLimitReached')) return {};
  if (isRuleViolation(error, 'threadNameTaken'))
    return { name: 'You already have a thread with this name.' };
  if (error instanceof ZodError) {
    return Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
  }
  return { form: 'The thread couldn’t be saved. Please try again.' };
}
