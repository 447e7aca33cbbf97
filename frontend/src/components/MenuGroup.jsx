import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import Panel from './Panel.jsx';
import Typography from './Typography.jsx';

/** A panel of menu rows under an optional heading. */
export default function MenuGroup({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Typography role="heading" variant="captionStrong" color="muted" style={styles.title}>
          {title}
        </Typography>
      )}
      <Panel style={styles.panel}>{children}</Panel>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  group: { gap: 4 },
  title: { marginTop: 4, marginLeft: 4 },
  panel: { paddingVertical: 4 },
}));
