import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PlatformContext } from './PlatformContext.js';
import PullToRefresh, { REFRESH_DISTANCE } from './PullToRefresh.jsx';

test.each([
  ['a full pull refreshes', REFRESH_DISTANCE, State.END, 1],
  ['a short pull does not refresh', REFRESH_DISTANCE - 1, State.END, 0],
  ['a cancelled pull does not refresh', REFRESH_DISTANCE, State.CANCELLED, 0],
])('%s', (title, translationY, finalState, expectedCallCount) => {
  const onRefresh = jest.fn();
  render(
    <PlatformContext value={{ haptics: { playTap() {} } }}>
      <PullToRefresh isEnabled isRefreshing={false} onRefresh={onRefresh} />
    </PlatformContext>,
  );
  const events = [State.BEGAN, State.ACTIVE, finalState].map((state) => ({ state, translationY }));
  act(() => fireGestureHandler(getByGestureTestId('pull-to-refresh'), events));
  expect(onRefresh).toHaveBeenCalledTimes(expectedCallCount);
});
