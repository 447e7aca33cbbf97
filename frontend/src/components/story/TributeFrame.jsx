import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Typography from '../Typography.jsx';
import { formatTributeHeading } from './tributeLabels.js';

/** The heading of a tribute and, on a memorial, the ruled border around `children`. */
export default function TributeFrame({ story, style, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const isMemorial = story.postType === 'condolence';
  return (
    <View style={[isMemorial ? styles.memorial : styles.congratulations, style]}>
      <Typography
        variant={isMemorial ? 'label' : 'bodyStrong'}
        color={isMemorial ? 'memorialText' : 'accent'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {formatTributeHeading(story, t)}
      </Typography>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  memorial: {
    margin: 8,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.memorialLine,
    borderRadius: radii.medium,
  },
  congratulations: { paddingTop: 12, paddingBottom: 8, gap: 4 },
}));
