import { mdiFire } from '@mdi/js';
import PackScreen from '../../screens/pack/PackScreen.jsx';

export const packDesks = [
  { path: '/pack', label: 'Daily pack', icon: mdiFire, permission: 'editor', Screen: PackScreen },
];
