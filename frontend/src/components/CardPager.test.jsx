import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { Text } from 'react-native';
import CardPager from './CardPager.jsx';
import { PlatformContext } from './PlatformContext.js';

let pager;

function RecordingPager({ ref, initialIndex, onIndexChange, children }) {
  Object.assign(pager, { initialIndex, selectPage: (index) => act(() => onIndexChange(index)) });
  useImperativeHandle(ref, () => ({ setPage: onIndexChange }));
  useEffect(() => {
    pager.mountCount += 1;
  }, []);
  return children;
}

const buildPager = (letters) => (
  <PlatformContext value={{ Pager: RecordingPager }}>
    <CardPager keys={[...letters]} renderCard={(key) => <Text testID="card">{key}</Text>} />
  </PlatformContext>
);

const getDrawnKeys = () =>
  screen
    .getAllByTestId('card', { includeHiddenElements: true })
    .map((card) => card.props.children)
    .join('');
const getCurrentKey = () => screen.getByTestId('card').props.children;

beforeEach(() => {
  pager = { mountCount: 0 };
  render(buildPager('abcdefgh'));
  pager.selectPage(3);
});

test('draws only the current card and two on each side', () => {
  expect(getDrawnKeys()).toBe('bcdef');
});

test('keeps the pager mounted when cards are appended', () => {
  screen.rerender(buildPager('abcdefghij'));
  expect(pager.mountCount).toBe(1);
});

test('remounts the pager on the same card when an earlier one is removed', () => {
  screen.rerender(buildPager('acdefgh'));
  expect(pager).toMatchObject({ mountCount: 2, initialIndex: 2 });
  expect(getCurrentKey()).toBe('d');
});

test('moves to the next card when the current one is removed', () => {
  screen.rerender(buildPager('abcefgh'));
  expect(getCurrentKey()).toBe('e');
});

test('turns the page without a gesture', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Next card' }));
  expect(getCurrentKey()).toBe('e');
});
