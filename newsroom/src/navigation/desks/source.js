import { mdiAccessPoint } from '@mdi/js';
import SourcesScreen from '../../screens/sources/SourcesScreen.jsx';

export const sourceDesks = [
  {
    path: '/sources',
    label: 'Sources',
    icon: mdiAccessPoint,
    permission: 'admin',
    Screen: SourcesScreen,
  },
];
