import { RefreshControl } from 'react-native';
import { useAppTheme } from '../theme/theme.js';

/** On Android a ScrollView passes itself in as `children`, with a `style`, so every prop is kept. */
export default function ThemedRefreshControl(props) {
  const { colors } = useAppTheme();
  return (
    <RefreshControl
      colors={[colors.accent]}
      tintColor={colors.accent}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
