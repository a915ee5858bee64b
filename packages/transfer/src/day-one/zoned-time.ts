import type { LocalDateTime } from '@weft/domain';
import { attempt, memoize } from 'es-toolkit';

const MINUTE_MS = 60_000;

// Only numeric fields are requested. Time zone libraries read timeZoneName: 'longOffset' or
// formatToParts, whose results on Hermes differ between Android and iOS.
const getFormatter = memoize(
  (timeZone: string) =>
    attempt(
      () =>
        new Intl.DateTimeFormat('en-US', {
          timeZone,
          hour12: false,
          year: 'numeric',
          month: '2-digit',
          day: '2-digit',
          hour: '2-digit',
          minute: '2-digit',
        }),
    )[1],
);

/** Returns the wall-clock time of `instant` in `timeZone`, or null if the device lacks that zone. */
export function toZonedDateTime(instant: number, timeZone: string): LocalDateTime | null {
  const fields = getFormatter(timeZone)?.format(instant).match(/\d+/g);
  if (fields?.length !== 5) return null;
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields.map(Number);
  // With hour12: false, some engines print the hour after midnight as 24.
  const wallClockTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  const isoText = new Date(wallClockTime).toISOString();
  return {
    entryDate: isoText.slice(0, 10),
    entryTime: isoText.slice(11, 16),
    utcOffsetMinutes: wallClockTime / MINUTE_MS - Math.floor(instant / MINUTE_MS),
  };
}
