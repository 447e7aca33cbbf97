import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import { useIsLargeText } from '../utils/largeText.js';
import ActionButton from './ActionButton.jsx';
import StatusArtwork from './StatusArtwork.jsx';
import Typography from './Typography.jsx';

/** An empty, error or offline state. `action` is an optional `{ label, onPress }`. */
export default function StatusMessage({ icon, title, message, action }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {/* This view does not scroll, so large text takes the space of the artwork. */}
      {!isLargeText && <StatusArtwork icon={icon} />}
      <Typography
        variant="subtitle"
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography color="secondary" align="center" maxFontSizeMultiplier={1.6}>
          {message}
        </Typography>
      )}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  container: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { marginTop: 12 },
  action: { marginTop: 16, minWidth: 160 },
}));
