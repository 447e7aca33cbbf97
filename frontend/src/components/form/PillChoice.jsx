import { StyleSheet, View } from 'react-native';
import Pill from '../Pill.jsx';

/** A radio group of wrapping pills. `options` is a list of `{ value, label }`. */
export default function PillChoice({ label, options, value, onChange, pillStyle }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={pillStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
