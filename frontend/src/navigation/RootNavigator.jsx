// The root stack: the tabs, with every other screen full-screen above them.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import NotificationBannerHost from '../screens/notifications/NotificationBannerHost.jsx';
import { useSignInRequest } from '../state/session.js';
import { buildNavigationTheme } from '../theme/libraryThemes.js';
import { useAppTheme } from '../theme/theme.js';
import { useIsMotionReduced } from '../utils/motion.js';
import { buildLinkingOptions } from './linking.js';
import { STACK_ROUTES } from './routes.js';
import { renderWithErrorBoundary } from './ScreenErrorBoundary.jsx';
import TabNavigator from './TabNavigator.jsx';

const Stack = createStackNavigator();

export default function RootNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const isMotionReduced = useIsMotionReduced();
  const [linking] = useState(buildLinkingOptions);
  const [isReady, setIsReady] = useState(false);

  const signInRequest = useSignInRequest((state) => state.request);
  useEffect(() => {
    if (isReady && signInRequest) navigationRef.navigate('SignIn');
  }, [isReady, signInRequest, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderWithErrorBoundary}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {isReady && <NotificationBannerHost />}
    </NavigationContainer>
  );
}
