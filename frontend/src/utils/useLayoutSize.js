import { useState } from 'react';

/** Returns a view's `{ width, height }`, null until measured, and the `onLayout` that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another measures 0.
    if (layout.width > 0) {
      setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
    }
  }
  return [size, handleLayout];
}
