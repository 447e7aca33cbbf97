import { mdiCalendarMonthOutline, mdiZodiacLeo } from '@mdi/js';
import CalendarScreen from '../../screens/calendar/CalendarScreen.jsx';
import HoroscopesScreen from '../../screens/horoscopes/HoroscopesScreen.jsx';

export const calendarDesks = [
  {
    path: '/horoscopes',
    label: 'Horoscopes',
    icon: mdiZodiacLeo,
    permission: 'editor',
    Screen: HoroscopesScreen,
  },
  {
    path: '/calendar',
    label: 'Calendar',
    icon: mdiCalendarMonthOutline,
    permission: 'editor',
    Screen: CalendarScreen,
  },
];
