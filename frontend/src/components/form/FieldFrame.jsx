import { StyleSheet, View } from 'react-native';
import Typography from '../Typography.jsx';

/** A form control between its `label` and `counter` above, and its `error` or `hint` below. */
export default function FieldFrame({ label, counter, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Typography variant="label" color="secondary" style={styles.label}>
          {label}
        </Typography>
        {counter}
      </View>
      {children}
      {Boolean(error) && (
        <Typography role="alert" aria-live="polite" variant="caption" color="red">
          {error}
        </Typography>
      )}
      {Boolean(hint) && !error && (
        <Typography variant="caption" color="muted">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
