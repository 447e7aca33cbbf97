import SourceScreen from '../../screens/home/SourceScreen.jsx';
import StoryScreen from '../../screens/home/StoryScreen.jsx';

export const storyRoutes = [
  { name: 'Story', component: StoryScreen, path: 's/:id' },
  { name: 'Source', component: SourceScreen },
];
