import SourceScreen from '../../screens/home/SourceScreen.jsx';
import StoryScreen from '../../screens/home/StoryScreen.jsx';
import ShareScreen from '../../screens/share/ShareScreen.jsx';

export const storyRoutes = [
  { name: 'Story', component: StoryScreen, path: 's/:id' },
  { name: 'Source', component: SourceScreen },
  { name: 'Share', component: ShareScreen, options: { animation: 'none' } },
];
