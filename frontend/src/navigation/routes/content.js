import MemesScreen from '../../screens/discover/memes/MemesScreen.jsx';
import PollsScreen from '../../screens/discover/polls/PollsScreen.jsx';
import SearchScreen from '../../screens/discover/search/SearchScreen.jsx';

export const contentRoutes = [
  { name: 'Search', component: SearchScreen, path: 'search' },
  { name: 'Polls', component: PollsScreen, path: 'polls' },
  { name: 'Memes', component: MemesScreen, path: 'memes' },
];
