import { mdiCricket } from '@mdi/js';
import MatchesScreen from '../../screens/matches/MatchesScreen.jsx';
import ScorerScreen from '../../screens/matches/scorer/ScorerScreen.jsx';

export const matchDesks = [
  {
    path: '/matches',
    label: 'Matches',
    icon: mdiCricket,
    permission: 'editor',
    Screen: MatchesScreen,
  },
  { path: '/matches/:id', permission: 'editor', Screen: ScorerScreen },
];
