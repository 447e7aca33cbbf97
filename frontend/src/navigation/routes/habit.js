import SavedScreen from '../../screens/discover/saved/SavedScreen.jsx';
import PackScreen from '../../screens/pack/PackScreen.jsx';

export const habitRoutes = [
  { name: 'Saved', component: SavedScreen, path: 'saved' },
  { name: 'Pack', component: PackScreen, path: 'pack' },
];
