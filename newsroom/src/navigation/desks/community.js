import { mdiAccountGroupOutline, mdiShieldCheckOutline } from '@mdi/js';
import MembersScreen from '../../screens/community/MembersScreen.jsx';
import ModerationScreen from '../../screens/community/ModerationScreen.jsx';

export const communityDesks = [
  {
    path: '/moderation',
    label: 'Moderation',
    icon: mdiShieldCheckOutline,
    permission: 'staff',
    Screen: ModerationScreen,
  },
  {
    path: '/members',
    label: 'Members',
    icon: mdiAccountGroupOutline,
    permission: 'staff',
    Screen: MembersScreen,
  },
];
