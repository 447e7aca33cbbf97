import SignInScreen from '../../screens/auth/SignInScreen.jsx';

export const accountRoutes = [
  // The iOS "modal" card is inset from the top, which KeyboardAvoidingView does not account for.
  { name: 'SignIn', component: SignInScreen, options: { animation: 'slide_from_bottom' } },
];
