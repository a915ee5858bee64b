import { type Clock, toCalendarDate, toInstant } from '@weft/domain';

import { defineDevSetting } from '../dev-settings';

const getDateOverride = defineDevSetting({ name: 'today', label: 'Today' });

/** The system time, moved by whole days to the `today` setting. */
export const adjustableClock: Clock = {
  getTime() {
    const now = Date.now();
    const date = getDateOverride();
    return date ? now + toInstant(date).getTime() - toInstant(toCalendarDate(now)).getTime() : now;
  },
};
