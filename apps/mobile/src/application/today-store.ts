import {
  addCalendarDays,
  type CalendarDate,
  type Clock,
  toCalendarDate,
  toInstant,
} from '@weft/domain';
import { create } from 'zustand';

export const useToday = create<CalendarDate>(() => '');

/** Prevents a busy loop in zones where a DST change repeats midnight. */
const MIN_REFRESH_DELAY_MS = 1_000;

let midnightTimer: ReturnType<typeof setTimeout> | undefined;

/** Recomputes today in the device time zone, and again at each following midnight. */
export function refreshToday(clock: Clock): void {
  const now = clock.getTime();
  const today = toCalendarDate(now);
  useToday.setState(today, true);
  clearTimeout(midnightTimer);
  const delayMs = toInstant(addCalendarDays(today, 1), '00:00').getTime() - now;
  midnightTimer = setTimeout(() => refreshToday(clock), Math.max(delayMs, MIN_REFRESH_DELAY_MS));
}
