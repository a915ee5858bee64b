import { setTimeZoneForSuite } from '@test/support/time-zones';

import { refreshToday, useToday } from './today-store';

const HOUR_MS = 3_600_000;

setTimeZoneForSuite('Europe/London');
afterEach(() => jest.useRealTimers());

it.each([
  ['2026-03-29', 23, '2026-03-30'],
  ['2026-10-25', 25, '2026-10-26'],
])('advances from %s after %i hours', (date, hourCount, expectedDate) => {
  jest.useFakeTimers({ now: new Date(`${date}T00:00`) });
  refreshToday({ getTime: () => Date.now() });
  jest.advanceTimersByTime(hourCount * HOUR_MS - 1);
  expect(useToday.getState()).toBe(date);
  jest.advanceTimersByTime(1);
  expect(useToday.getState()).toBe(expectedDate);
});
