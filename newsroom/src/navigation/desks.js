// The newsroom's screens in menu order. A desk without a label is not in the menu.
import {
  mdiAccessPoint,
  mdiAccountGroupOutline,
  mdiBadgeAccountHorizontalOutline,
  mdiCalendarMonthOutline,
  mdiChartLine,
  mdiCricket,
  mdiFire,
  mdiHistory,
  mdiNewspaperVariantOutline,
  mdiPoll,
  mdiRss,
  mdiShieldCheckOutline,
  mdiStickerEmoji,
  mdiWeatherSunsetUp,
  mdiZodiacLeo,
} from '@mdi/js';
import AuditScreen from '../screens/audit/AuditScreen.jsx';
import CalendarScreen from '../screens/calendar/CalendarScreen.jsx';
import MembersScreen from '../screens/community/MembersScreen.jsx';
import ModerationScreen from '../screens/community/ModerationScreen.jsx';
import HoroscopesScreen from '../screens/horoscopes/HoroscopesScreen.jsx';
import MatchesScreen from '../screens/matches/MatchesScreen.jsx';
import ScorerScreen from '../screens/matches/scorer/ScorerScreen.jsx';
import MemesScreen from '../screens/memes/MemesScreen.jsx';
import PackScreen from '../screens/pack/PackScreen.jsx';
import PollsScreen from '../screens/polls/PollsScreen.jsx';
import RatesScreen from '../screens/rates/RatesScreen.jsx';
import SourcesScreen from '../screens/sources/SourcesScreen.jsx';
import StaffScreen from '../screens/staff/StaffScreen.jsx';
import { EditStoryScreen, NewStoryScreen } from '../screens/stories/StoryEditorScreens.jsx';
import StoryListScreen from '../screens/stories/StoryListScreen.jsx';
import TodayScreen from '../screens/today/TodayScreen.jsx';
import WireScreen from '../screens/wire/WireScreen.jsx';

export const HOME_DESK = {
  path: '/today',
  label: 'Today',
  icon: mdiWeatherSunsetUp,
  shortcut: 'T',
  Screen: TodayScreen,
};

export const DESK_GROUPS = [
  { permission: 'staff', desks: [HOME_DESK] },
  {
    title: 'News',
    permission: 'editor',
    desks: [
      { path: '/wire', label: 'Wire', icon: mdiRss, Screen: WireScreen },
      {
        path: '/stories',
        label: 'Stories',
        icon: mdiNewspaperVariantOutline,
        Screen: StoryListScreen,
      },
      { path: '/stories/new', Screen: NewStoryScreen },
      { path: '/stories/:id', Screen: EditStoryScreen },
      { path: '/pack', label: 'Daily pack', icon: mdiFire, Screen: PackScreen },
      { path: '/matches', label: 'Matches', icon: mdiCricket, Screen: MatchesScreen },
      { path: '/matches/:id', Screen: ScorerScreen },
    ],
  },
  {
    title: 'Discover',
    permission: 'editor',
    desks: [
      { path: '/polls', label: 'Polls', icon: mdiPoll, Screen: PollsScreen },
      { path: '/horoscopes', label: 'Horoscopes', icon: mdiZodiacLeo, Screen: HoroscopesScreen },
      { path: '/rates', label: 'Rates', icon: mdiChartLine, Screen: RatesScreen },
      {
        path: '/calendar',
        label: 'Calendar',
        icon: mdiCalendarMonthOutline,
        Screen: CalendarScreen,
      },
      { path: '/memes', label: 'Memes', icon: mdiStickerEmoji, Screen: MemesScreen },
    ],
  },
  {
    title: 'Community',
    permission: 'staff',
    desks: [
      {
        path: '/moderation',
        label: 'Moderation',
        icon: mdiShieldCheckOutline,
        Screen: ModerationScreen,
      },
      { path: '/members', label: 'Members', icon: mdiAccountGroupOutline, Screen: MembersScreen },
    ],
  },
  {
    title: 'Admin',
    permission: 'admin',
    desks: [
      { path: '/sources', label: 'Sources', icon: mdiAccessPoint, Screen: SourcesScreen },
      {
        path: '/staff',
        label: 'Staff',
        icon: mdiBadgeAccountHorizontalOutline,
        Screen: StaffScreen,
      },
      { path: '/audit', label: 'Audit log', icon: mdiHistory, Screen: AuditScreen },
    ],
  },
];
