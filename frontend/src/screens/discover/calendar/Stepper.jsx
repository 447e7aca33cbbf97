import { View } from 'react-native';
import IconAction from '../../../components/IconAction.jsx';
import { createStyleHook } from '../../../theme/theme.js';

/** Previous and next buttons around `children`. `onStep` receives -1 or 1. */
export default function Stepper({ previousLabel, nextLabel, onStep, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconAction icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.content}>{children}</View>
      <IconAction icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: { marginHorizontal: -8, flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, alignItems: 'center' },
}));
