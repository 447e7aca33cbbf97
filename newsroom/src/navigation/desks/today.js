import { mdiWeatherSunsetUp } from '@mdi/js';
import TodayScreen from '../../screens/today/TodayScreen.jsx';

export const todayDesks = [
  {
    path: '/today',
    label: 'Today',
    icon: mdiWeatherSunsetUp,
    permission: 'staff',
    Screen: TodayScreen,
  },
];
