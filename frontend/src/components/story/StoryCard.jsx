import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Touchable from '../Touchable.jsx';
import { getCardDesign } from './cardDesigns.js';
import CardFrame from './CardFrame.jsx';

/**
 * A story as a full-screen card, with `actionBar` below its body. `bodyProps` are `imageUri`,
 * `nowMs` and `bsCorrections`.
 */
export default function StoryCard({ story, actionBar, onPress, ...bodyProps }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { Body, background } = getCardDesign(story);
  const body = <Body story={story} {...bodyProps} />;
  return (
    <CardFrame testID="story-card" background={background}>
      {onPress ? (
        <Touchable
          accessibilityHint={t('home.openStory')}
          pressedScale={1}
          onPress={onPress}
          style={styles.body}
        >
          {body}
        </Touchable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {actionBar}
    </CardFrame>
  );
}

const useStyles = createStyleHook(() => ({ body: { flex: 1 } }));
