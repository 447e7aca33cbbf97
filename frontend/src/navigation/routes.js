// The screens of the root stack: { name, component, path?, options? }. `path` is the deep link.
import { RATE_KINDS } from '@sarsarti/rules/rates/catalog.js';
import SignInScreen from '../screens/auth/SignInScreen.jsx';
import MyPostsScreen from '../screens/create/MyPostsScreen.jsx';
import PostFormScreen from '../screens/create/PostFormScreen.jsx';
import PostPreviewScreen from '../screens/create/PostPreviewScreen.jsx';
import CalendarScreen from '../screens/discover/calendar/CalendarScreen.jsx';
import CompatibilityScreen from '../screens/discover/horoscope/CompatibilityScreen.jsx';
import HoroscopeScreen from '../screens/discover/horoscope/HoroscopeScreen.jsx';
import SignScreen from '../screens/discover/horoscope/SignScreen.jsx';
import MemesScreen from '../screens/discover/memes/MemesScreen.jsx';
import PollsScreen from '../screens/discover/polls/PollsScreen.jsx';
import RatesScreen from '../screens/discover/rates/RatesScreen.jsx';
import SavedScreen from '../screens/discover/saved/SavedScreen.jsx';
import SearchScreen from '../screens/discover/search/SearchScreen.jsx';
import SourceScreen from '../screens/home/SourceScreen.jsx';
import StoryScreen from '../screens/home/StoryScreen.jsx';
import MatchesScreen from '../screens/matches/MatchesScreen.jsx';
import ScorecardScreen from '../screens/matches/ScorecardScreen.jsx';
import InboxScreen from '../screens/notifications/InboxScreen.jsx';
import PackScreen from '../screens/pack/PackScreen.jsx';
import BlockedAccountsScreen from '../screens/profile/BlockedAccountsScreen.jsx';
import LegalScreen from '../screens/profile/LegalScreen.jsx';
import SettingsScreen from '../screens/profile/SettingsScreen.jsx';
import ShareScreen from '../screens/share/ShareScreen.jsx';

export const STACK_ROUTES = [
  { name: 'Story', component: StoryScreen, path: 's/:id' },
  { name: 'Source', component: SourceScreen },
  { name: 'Share', component: ShareScreen, options: { animation: 'none' } },
  { name: 'Saved', component: SavedScreen, path: 'saved' },
  { name: 'Pack', component: PackScreen, path: 'pack' },
  // The iOS "modal" card is inset from the top, which KeyboardAvoidingView does not account for.
  { name: 'SignIn', component: SignInScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Terms', component: LegalScreen, path: 'terms' },
  { name: 'Privacy', component: LegalScreen, path: 'privacy' },
  { name: 'PostForm', component: PostFormScreen },
  { name: 'PostPreview', component: PostPreviewScreen },
  { name: 'MyPosts', component: MyPostsScreen, path: 'my-posts' },
  { name: 'BlockedAccounts', component: BlockedAccountsScreen, path: 'blocked-accounts' },
  { name: 'Rates', component: RatesScreen, path: `rates/:kind(${RATE_KINDS.join('|')})` },
  { name: 'Calendar', component: CalendarScreen, path: 'calendar' },
  { name: 'Horoscope', component: HoroscopeScreen, path: 'horoscope' },
  { name: 'Sign', component: SignScreen },
  { name: 'Compatibility', component: CompatibilityScreen },
  { name: 'Search', component: SearchScreen, path: 'search' },
  { name: 'Polls', component: PollsScreen, path: 'polls' },
  { name: 'Memes', component: MemesScreen, path: 'memes' },
  { name: 'Matches', component: MatchesScreen, path: 'matches' },
  { name: 'Scorecard', component: ScorecardScreen, path: 'matches/:id' },
  { name: 'Inbox', component: InboxScreen, path: 'notifications' },
];
