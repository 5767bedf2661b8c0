import { getCalendars, Weekday } from 'expo-localization';

import type { Localization } from '../Localization';

const ISO_SUNDAY = 7;

export const deviceLocalization: Localization = {
  getFormats: () => {
    const [calendar] = getCalendars();
    // expo-localization numbers weekdays from 1 for Sunday.
    const firstWeekday = calendar.firstWeekday ?? Weekday.MONDAY;
    return {
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekday: firstWeekday === Weekday.SUNDAY ? ISO_SUNDAY : firstWeekday - 1,
    };
  },
};
