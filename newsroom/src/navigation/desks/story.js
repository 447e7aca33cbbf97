import { mdiNewspaperVariantOutline, mdiRss } from '@mdi/js';
import { EditStoryScreen, NewStoryScreen } from '../../screens/stories/StoryEditorScreens.jsx';
import StoryListScreen from '../../screens/stories/StoryListScreen.jsx';
import WireScreen from '../../screens/wire/WireScreen.jsx';

export const storyDesks = [
  { path: '/wire', label: 'Wire', icon: mdiRss, permission: 'editor', Screen: WireScreen },
  {
    path: '/stories',
    label: 'Stories',
    icon: mdiNewspaperVariantOutline,
    permission: 'editor',
    Screen: StoryListScreen,
  },
  { path: '/stories/new', permission: 'editor', Screen: NewStoryScreen },
  { path: '/stories/:id', permission: 'editor', Screen: EditStoryScreen },
];
