import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import Pager from './Pager.jsx';

function renderPager(props) {
  render(
    <Pager initialIndex={1} {...props}>
      <View />
      <View />
    </Pager>,
  );
}

test('opens a vertical native pager on the initial page', () => {
  renderPager();
  expect(screen.root.props).toMatchObject({ orientation: 'vertical', initialPage: 1 });
});

test('reports the index of the selected page', () => {
  const onIndexChange = jest.fn();
  renderPager({ onIndexChange });
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 0 } });
  expect(onIndexChange).toHaveBeenCalledWith(0);
});

test('exposes setPage through its ref', () => {
  const ref = createRef();
  renderPager({ ref });
  expect(ref.current.setPage).toEqual(expect.any(Function));
});
