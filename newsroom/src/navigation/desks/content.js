import { mdiPoll, mdiStickerEmoji } from '@mdi/js';
import MemesScreen from '../../screens/memes/MemesScreen.jsx';
import PollsScreen from '../../screens/polls/PollsScreen.jsx';

export const contentDesks = [
  { path: '/polls', label: 'Polls', icon: mdiPoll, permission: 'editor', Screen: PollsScreen },
  {
    path: '/memes',
    label: 'Memes',
    icon: mdiStickerEmoji,
    permission: 'editor',
    Screen: MemesScreen,
  },
];
