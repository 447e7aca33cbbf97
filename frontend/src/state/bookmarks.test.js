import { act, renderHook } from '@testing-library/react-native';
import { installPlatform } from '../services/platform.js';
import { toggleSaved, useIsSaved } from './bookmarks.js';

test('saving a story re-renders only the subscribers of that story', () => {
  installPlatform({ storage: { setItem: async () => {} } });
  const useOtherStory = jest.fn(useIsSaved);
  const { result } = renderHook(() => useIsSaved('first'));
  renderHook(() => useOtherStory('second'));

  act(() => toggleSaved('first'));

  expect(result.current).toBe(true);
  expect(useOtherStory).toHaveBeenCalledTimes(1);
});
