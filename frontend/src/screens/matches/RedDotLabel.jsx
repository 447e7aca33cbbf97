import { View } from 'react-native';
import Typography from '../../components/Typography.jsx';
import { createStyleHook } from '../../theme/theme.js';

/** The live badge, and the chart's legend for a wicket. */
export default function RedDotLabel({ variant = 'captionStrong', color = 'red', children }) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <View style={styles.dot} />
      <Typography variant={variant} color={color}>
        {children}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.red },
}));
