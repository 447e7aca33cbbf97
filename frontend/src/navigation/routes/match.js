import MatchesScreen from '../../screens/matches/MatchesScreen.jsx';
import ScorecardScreen from '../../screens/matches/ScorecardScreen.jsx';

export const matchRoutes = [
  { name: 'Matches', component: MatchesScreen, path: 'matches' },
  { name: 'Scorecard', component: ScorecardScreen, path: 'matches/:id' },
];
