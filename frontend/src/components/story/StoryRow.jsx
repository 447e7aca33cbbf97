import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';
import { MAX_CAPTION_FONT_SCALE } from './cardFit.js';
import { formatByline, formatCategoryLine } from './storyLabels.js';
import StoryPicture from './StoryPicture.jsx';

/** A story as a list row. `children` go below the byline. */
export default function StoryRow({ story, imageUri, nowMs, children, ...touchableProps }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Touchable testID="story-row" pressedScale={0.98} style={styles.row} {...touchableProps}>
      <StoryPicture story={story} uri={imageUri} iconSize={28} style={styles.thumbnail} />
      <View style={styles.text}>
        <Typography
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          color="accent"
          numberOfLines={1}
        >
          {formatCategoryLine(story, t)}
        </Typography>
        <Typography variant="bodyStrong" numberOfLines={3}>
          {story.title}
        </Typography>
        <Typography
          variant="caption"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          color="muted"
          numberOfLines={1}
        >
          {formatByline(story, nowMs, t)}
        </Typography>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  row: {
    paddingHorizontal: gutter,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.page,
  },
  text: { flex: 1 },
  thumbnail: { width: 84, height: 84, borderRadius: radii.small },
}));
