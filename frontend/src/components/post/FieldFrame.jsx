import { StyleSheet, View } from 'react-native';
import Typography from '../Typography.jsx';

/** The label and error around a form control that is not a text input. */
export default function FieldFrame({ label, error, children }) {
  return (
    <View style={styles.field}>
      <Typography variant="label" color="secondary">
        {label}
      </Typography>
      {children}
      {Boolean(error) && (
        <Typography role="alert" aria-live="polite" variant="caption" color="red">
          {error}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
