import fc from 'fast-check';

import {
  addCalendarDays,
  addCalendarMonths,
  buildMonthGrid,
  countDaysBetween,
  createLocalDateTime,
  DAY_MS,
  getWeekday,
  listMonthDates,
  toInstant,
  toLocalDateTime,
} from './calendar-date';
import { TIME_ZONES, setTimeZoneForSuite } from '@test/support/time-zones';

const formatUtcDate = (dayIndex) => new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
/** Days from 2020-01-01 to 2030-01-01, which contain the DST changes of every listed zone. */
const dayIndexArbitrary = fc.integer({ min: 18_262, max: 21_915 });

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  setTimeZoneForSuite(timeZone);

  it('round-trips a date at 00:30 and 23:30', () => {
    fc.assert(
      fc.property(dayIndexArbitrary, fc.constantFrom('00:30', '23:30'), (dayIndex, entryTime) => {
        const entryDate = formatUtcDate(dayIndex);
        expect(createLocalDateTime(entryDate, entryTime)).toMatchObject({ entryDate, entryTime });
        expect(toLocalDateTime(toInstant(entryDate, entryTime)).entryDate).toBe(entryDate);
      }),
    );
  });

  it('steps through every day of a year, including the 23-hour and 25-hour days', () => {
    for (let dayIndex = 20_454; dayIndex < 20_819; dayIndex++) {
      const [date, nextDate] = [formatUtcDate(dayIndex), formatUtcDate(dayIndex + 1)];
      expect(addCalendarDays(date, 1)).toBe(nextDate);
      expect(countDaysBetween(date, nextDate)).toBe(1);
    }
  });

  it('supports dates before 1970', () => {
    expect(addCalendarDays('1665-12-31', 1)).toBe('1666-01-01');
    expect(addCalendarMonths('1665-01', -1)).toBe('1664-12');
    expect(getWeekday('1969-07-20')).toBe(0);
  });
});

describe('in UTC+14', () => {
  setTimeZoneForSuite('Pacific/Kiritimati');

  it('returns the local date and offset of an instant', () => {
    expect(toLocalDateTime(Date.UTC(2027, 0, 7, 10, 30))).toEqual({
      entryDate: '2027-01-08',
      entryTime: '00:30',
      utcOffsetMinutes: 840,
    });
  });
});

it('buildMonthGrid puts each date once in the column of its weekday', () => {
  fc.assert(
    fc.property(dayIndexArbitrary, fc.nat(6), (dayIndex, firstWeekday) => {
      const month = formatUtcDate(dayIndex).slice(0, 7);
      const cells = buildMonthGrid(month, firstWeekday).flat();
      expect(cells.filter(Boolean)).toEqual(listMonthDates(month));
      expect(
        cells.every(
          (date, index) => !date || new Date(date).getUTCDay() === (firstWeekday + index) % 7,
        ),
      ).toBe(true);
    }),
  );
});
