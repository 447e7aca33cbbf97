import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import '../../../jest/nativeModules.js';
import WebView from './WebView.jsx';

const url = 'https://example.com/story';
const onProgress = jest.fn();
const onError = jest.fn();

const emitNativeEvent = (name, nativeEvent) =>
  fireEvent(screen.UNSAFE_getByType('RNCWebView'), name, {
    nativeEvent,
    persist() {},
    isDefaultPrevented: () => false,
  });

/** Returns whether a handler consumed the press. */
const pressBackButton = () =>
  BackHandler.addEventListener.mock.calls.some(([, handleBackPress]) => handleBackPress());

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockClear();
  render(<WebView url={url} onProgress={onProgress} onError={onError} />, {
    wrapper: NavigationContainer,
  });
});

test('loads the URL', () => {
  expect(screen.UNSAFE_getByType('RNCWebView').props.newSource).toMatchObject({ uri: url });
});

test('reports progress as a fraction', () => {
  emitNativeEvent('loadingProgress', { progress: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports a load failure', () => {
  emitNativeEvent('loadingError', { code: -1009 });
  expect(onError).toHaveBeenCalled();
});

test('consumes the back button while the page has history', () => {
  emitNativeEvent('loadingFinish', { url, canGoBack: true });
  expect(pressBackButton()).toBe(true);
});

test('leaves the back button to the navigator on the first page', () => {
  emitNativeEvent('loadingFinish', { url, canGoBack: false });
  expect(pressBackButton()).toBe(false);
});
