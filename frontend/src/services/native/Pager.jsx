import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

/** A vertical pager with one page per child. `ref` exposes `setPage(index)`. */
export default function Pager({ ref, initialIndex, onIndexChange, children }) {
  return (
    <PagerView
      ref={ref}
      style={styles.pager}
      orientation="vertical"
      overScrollMode="never"
      offscreenPageLimit={1}
      initialPage={initialIndex}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
