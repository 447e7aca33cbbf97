import { View } from 'react-native';
import Icon from '../../../components/Icon.jsx';
import Typography from '../../../components/Typography.jsx';
import { createStyleHook } from '../../../theme/theme.js';

/** A line of small text, then a `change` from describeChange. Either may be absent. */
export default function RateCaption({ text, change }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {Boolean(text) && (
        <Typography variant="caption" color="muted" style={styles.text}>
          {text}
        </Typography>
      )}
      {change && (
        <View accessible role="img" aria-label={change.label} style={styles.change}>
          {change.icon && <Icon name={change.icon} size={9} color="secondary" />}
          <Typography variant="caption" color="secondary">
            {change.amount ?? change.label}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  text: { flexShrink: 1 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
