import { View } from 'react-native';
import { createStyleHook } from '../theme/theme.js';
import Typography from './Typography.jsx';

export default function BulletList({ items, variant, color = 'secondary' }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Typography variant={variant} color="accent" aria-hidden>
            •
          </Typography>
          <Typography variant={variant} color={color} style={styles.text}>
            {item}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
}));
