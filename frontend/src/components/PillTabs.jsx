// A horizontally scrolling single-choice strip, which keeps the chosen pill in view.
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import { isMotionReduced } from '../utils/motion.js';
import { useLayoutSize } from '../utils/useLayoutSize.js';
import Pill from './Pill.jsx';
import ScrollHint from './ScrollHint.jsx';

const SCROLL_INSET = 110;

/** `options` is a list of `{ value, label }`. */
export default function PillTabs({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});
  const [size, handleLayout] = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);

  function selectOption(newValue) {
    const x = Math.max(0, offsetsRef.current[newValue] - SCROLL_INSET);
    scrollRef.current.scrollTo({ x, animated: !isMotionReduced() });
    onChange(newValue);
  }

  return (
    <View onLayout={handleLayout}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => setIsAtStart(event.nativeEvent.contentOffset.x <= 0)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => (
          <Pill
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
            onLayout={(event) => {
              offsetsRef.current[option.value] = event.nativeEvent.layout.x;
            }}
          />
        ))}
      </ScrollView>
      {isAtStart && contentWidth > size?.width && <ScrollHint />}
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  content: { paddingHorizontal: gutter, gap: 8 },
}));
