// A vertical pager of full-screen cards. The native pager is only reliable when children are
// appended, so this component remounts it, on the same card, when the list changes in another way.
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerControls from './PagerControls.jsx';
import WindowedPager from './WindowedPager.jsx';

/** Returns the index in `keys` of the current card or, if it is gone, of the next that remains. */
function findRestoredIndex(previousKeys, previousIndex, keys) {
  const remainingKey = previousKeys.slice(previousIndex).find((key) => keys.includes(key));
  return remainingKey === undefined ? Math.max(keys.length - 1, 0) : keys.indexOf(remainingKey);
}

function reconcilePosition(position, keys) {
  const isAppendOnly = position.keys.every((key, index) => key === keys[index]);
  if (isAppendOnly) return { ...position, keys };
  // A reader who is on the first card stays on the first card.
  const index = position.index === 0 ? 0 : findRestoredIndex(position.keys, position.index, keys);
  return { keys, index, mountCount: position.mountCount + 1 };
}

/**
 * `keys` must be memoized. `renderCard(key)` draws a card, and `footer` is an optional last page.
 * `onIndexChange(index)` reports the current page on mount and on every change.
 */
export default function CardPager({ keys, renderCard, footer, initialIndex = 0, onIndexChange }) {
  const pagerRef = useRef(null);
  const [position, setPosition] = useState({ keys, index: initialIndex, mountCount: 0 });
  if (position.keys !== keys) setPosition(reconcilePosition(position, keys));

  const reportIndex = useEffectEvent((index) => onIndexChange?.(index));
  useEffect(() => {
    reportIndex(position.index);
  }, [position.index, position.mountCount]);

  const storeIndex = useCallback(
    (index) => setPosition((previous) => ({ ...previous, index })),
    [],
  );
  const pageCount = keys.length + (footer ? 1 : 0);

  return (
    <View style={styles.container}>
      <WindowedPager
        key={position.mountCount}
        ref={pagerRef}
        index={position.index}
        pageCount={pageCount}
        renderPage={(index) => (index < keys.length ? renderCard(keys[index]) : footer)}
        onIndexChange={storeIndex}
      />
      <PagerControls
        index={position.index}
        pageCount={pageCount}
        onSelect={(index) => pagerRef.current.setPage(index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
