import { mdiChartLine } from '@mdi/js';
import RatesScreen from '../../screens/rates/RatesScreen.jsx';

export const rateDesks = [
  { path: '/rates', label: 'Rates', icon: mdiChartLine, permission: 'editor', Screen: RatesScreen },
];
