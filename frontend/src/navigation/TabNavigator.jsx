import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CreateScreen from '../screens/create/CreateScreen.jsx';
import DiscoverScreen from '../screens/discover/DiscoverScreen.jsx';
import HomeScreen from '../screens/home/HomeScreen.jsx';
import ProfileScreen from '../screens/profile/ProfileScreen.jsx';
import { requireMember } from '../state/session.js';
import FloatingTabBar from './FloatingTabBar.jsx';
import { renderWithErrorBoundary } from './ScreenErrorBoundary.jsx';

const Tab = createBottomTabNavigator();

const buildCreateListeners = ({ navigation }) => ({
  tabPress(event) {
    event.preventDefault();
    requireMember(() => navigation.navigate('Create'));
  },
});

export default function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={renderWithErrorBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Create" component={CreateScreen} listeners={buildCreateListeners} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
