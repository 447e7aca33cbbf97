import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';

/** The outline of one page of a card pager. `background` is a token name. */
export default function CardFrame({ background = 'card', ...props }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return <View style={[styles.frame, { backgroundColor: colors[background] }]} {...props} />;
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  frame: {
    flex: 1,
    marginHorizontal: gutter,
    marginTop: 4,
    marginBottom: 6,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
}));
