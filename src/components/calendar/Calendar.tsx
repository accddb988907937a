import { Calendar as MonthCalendar } from 'react-native-calendars';

import { type DateKey, getFirstWeekday } from '@/domain/time';

import { CalendarDay, type CalendarSelection, CalendarSelectionContext } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface CalendarProps extends CalendarSelection {
  minDate?: DateKey;
  maxDate?: DateKey;
}

/** Picks a day, or shows a range if `endDate` is set. It follows the theme and the phone's locale. */
export function Calendar({ minDate, maxDate, ...selection }: CalendarProps) {
  return (
    <CalendarSelectionContext value={selection}>
      <MonthCalendar
        current={selection.endDate ?? selection.startDate ?? minDate ?? selection.today}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={getFirstWeekday()}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
    </CalendarSelectionContext>
  );
}
