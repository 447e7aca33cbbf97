import SignInScreen from '../../screens/auth/SignInScreen.jsx';
import LegalScreen from '../../screens/profile/LegalScreen.jsx';
import SettingsScreen from '../../screens/profile/SettingsScreen.jsx';

export const accountRoutes = [
  // The iOS "modal" card is inset from the top, which KeyboardAvoidingView does not account for.
  { name: 'SignIn', component: SignInScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Terms', component: LegalScreen, path: 'terms' },
  { name: 'Privacy', component: LegalScreen, path: 'privacy' },
];
