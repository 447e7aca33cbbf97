// The native pager mounts every child, so this one draws the current page and its neighbours and
// leaves the other pages empty.
import { createContext, useContext, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** `onIndexChange` must be memoized, and `index` must follow it. `ref` exposes `setPage(index)`. */
export default function WindowedPager({ ref, index, pageCount, renderPage, onIndexChange }) {
  const { Pager } = usePlatform();
  const [initialIndex] = useState(index);
  // A change to one of these visits every page, so it is rendered in the background.
  const deferredIndex = useDeferredValue(index);
  const deferredPageCount = useDeferredValue(pageCount);
  const deferredRenderPage = useDeferredValue(renderPage);

  const pager = useMemo(
    () => (
      <Pager ref={ref} initialIndex={initialIndex} onIndexChange={onIndexChange}>
        {Array.from({ length: deferredPageCount }, (_, pageIndex) => (
          <Page key={pageIndex} index={pageIndex} />
        ))}
      </Pager>
    ),
    [ref, initialIndex, onIndexChange, deferredPageCount],
  );
  return (
    <CurrentIndexContext value={deferredIndex}>
      <RenderPageContext value={deferredRenderPage}>{pager}</RenderPageContext>
    </CurrentIndexContext>
  );
}

const styles = StyleSheet.create({ page: { width: '100%', height: '100%' } });
