// A vertical pager of full-screen cards. The native pager mounts every child and is only reliable
// when children are appended, so this component draws the current card and its neighbours, leaves
// the other pages empty, and remounts the pager when the list changes in any other way.
import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import PagerControls from './PagerControls.jsx';
import { usePlatform } from './PlatformContext.js';

const MAX_DRAWN_DISTANCE = 2;

// The native pager wraps every child again whenever it renders, so the pages get what changes on
// a swipe through these contexts, and the pager renders only when pages are added.
const CurrentIndexContext = createContext(0);
const RenderPageContext = createContext(null);

function DrawnPage({ index, isCurrent }) {
  const renderPage = useContext(RenderPageContext);
  // A neighbour is drawn in a background render, which yields to touches and to the current card.
  const isReady = useDeferredValue(true, isCurrent);
  return (
    <View collapsable={false} aria-hidden={!isCurrent} style={styles.page}>
      {(isReady || isCurrent) && renderPage(index)}
    </View>
  );
}

function Page({ index }) {
  const distance = Math.abs(index - useContext(CurrentIndexContext));
  return distance <= MAX_DRAWN_DISTANCE && <DrawnPage index={index} isCurrent={distance === 0} />;
}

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
  return { keys, index, initialIndex: index, mountCount: position.mountCount + 1 };
}

/**
 * `keys` must be memoized. `renderCard(key)` draws a card, and `footer` is an optional last page.
 * `onIndexChange(index)` reports the current page on mount and on every change.
 */
export default function CardPager({ keys, renderCard, footer, initialIndex = 0, onIndexChange }) {
  const { Pager } = usePlatform();
  const pagerRef = useRef(null);
  const [position, setPosition] = useState({
    keys,
    index: initialIndex,
    initialIndex,
    mountCount: 0,
  });
  if (position.keys !== keys) setPosition(reconcilePosition(position, keys));

  const reportIndex = useEffectEvent((index) => onIndexChange?.(index));
  useEffect(() => {
    reportIndex(position.index);
  }, [position.index, position.mountCount]);

  const pageCount = keys.length + (footer ? 1 : 0);
  const pager = useMemo(
    () => (
      <Pager
        key={position.mountCount}
        ref={pagerRef}
        initialIndex={position.initialIndex}
        onIndexChange={(index) => setPosition((previous) => ({ ...previous, index }))}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <Page key={index} index={index} />
        ))}
      </Pager>
    ),
    [pageCount, position.mountCount, position.initialIndex],
  );
  const renderPage = (index) => (index < keys.length ? renderCard(keys[index]) : footer);

  return (
    <View style={styles.container}>
      <CurrentIndexContext value={position.index}>
        <RenderPageContext value={renderPage}>{pager}</RenderPageContext>
      </CurrentIndexContext>
      <PagerControls
        index={position.index}
        pageCount={pageCount}
        onSelect={(index) => pagerRef.current.setPage(index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
