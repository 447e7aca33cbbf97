import CalendarScreen from '../../screens/discover/calendar/CalendarScreen.jsx';
import CompatibilityScreen from '../../screens/discover/horoscope/CompatibilityScreen.jsx';
import HoroscopeScreen from '../../screens/discover/horoscope/HoroscopeScreen.jsx';
import SignScreen from '../../screens/discover/horoscope/SignScreen.jsx';

export const calendarRoutes = [
  { name: 'Calendar', component: CalendarScreen, path: 'calendar' },
  { name: 'Horoscope', component: HoroscopeScreen, path: 'horoscope' },
  { name: 'Sign', component: SignScreen },
  { name: 'Compatibility', component: CompatibilityScreen },
];
