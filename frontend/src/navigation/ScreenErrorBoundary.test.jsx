import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithErrorBoundary } from './ScreenErrorBoundary.jsx';

const Stack = createStackNavigator();
const FeedScreen = () => <Text>Feed content</Text>;

let shouldThrow;

function DetailScreen() {
  if (shouldThrow) throw new Error('DetailScreen failed to render.');
  return <Text>Detail content</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'Feed' }, { name: 'Detail' }] }}>
      <Stack.Navigator
        screenLayout={renderWithErrorBoundary}
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        <Stack.Screen name="Feed" component={FeedScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

test('Back leaves a screen that crashed', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Feed content')).toBeVisible();
  expect(screen.queryByText('This did not load')).toBeNull();
});

test('Retry renders a screen that crashed again', async () => {
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  shouldThrow = false;
  fireEvent.press(retryButton);
  expect(await screen.findByText('Detail content')).toBeVisible();
});
