// A horizontally scrolling single-choice strip, which keeps the chosen pill in view.
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import { isMotionReduced } from '../utils/motion.js';
import Pill from './Pill.jsx';

const SCROLL_INSET = 110;

/** `options` is a list of `{ value, label }`. */
export default function PillTabs({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});

  function selectOption(newValue) {
    const x = Math.max(0, offsetsRef.current[newValue] - SCROLL_INSET);
    scrollRef.current.scrollTo({ x, animated: !isMotionReduced() });
    onChange(newValue);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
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
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: gutter, gap: 8 },
}));
