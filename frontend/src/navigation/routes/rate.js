import { RATE_KINDS } from '@sarsarti/rules/rates/catalog.js';
import RatesScreen from '../../screens/discover/rates/RatesScreen.jsx';

export const rateRoutes = [
  { name: 'Rates', component: RatesScreen, path: `rates/:kind(${RATE_KINDS.join('|')})` },
];
