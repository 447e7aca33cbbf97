import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { splitParagraphs } from '@sarsarti/rules/text.js';
import ActionButton from '../../components/ActionButton.jsx';
import Notice from '../../components/Notice.jsx';
import { formatByline, formatCategoryLine } from '../../components/story/storyLabels.js';
import Typography from '../../components/Typography.jsx';
import { formatTimeAgo } from '../../i18n/relativeTime.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useNowMs } from '../../state/clock.js';
import { createStyleHook } from '../../theme/theme.js';
import StoryGallery from './StoryGallery.jsx';

export default function StoryArticle({ story }) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const paragraphs = splitParagraphs(story.body ?? '');

  return (
    <View style={styles.article}>
      <StoryGallery story={story} />
      <View>
        <Typography variant="captionStrong" color="accent">
          {formatCategoryLine(story, t)}
        </Typography>
        <Typography role="heading" variant="title" selectable>
          {story.title}
        </Typography>
        <Typography variant="caption" color="muted">
          {formatByline(story, nowMs, t)}
        </Typography>
      </View>
      {story.correctedAt && (
        <Notice>
          {t('home.correctionNotice', {
            time: formatTimeAgo(story.correctedAt, nowMs),
            note: story.correctionNote ?? '',
          })}
        </Notice>
      )}
      <Typography selectable>{story.summary}</Typography>
      {paragraphs.map((paragraph, index) => (
        <Typography key={index} color="secondary" selectable>
          {paragraph}
        </Typography>
      ))}
      {story.sourceUrl && (
        <ActionButton
          variant="secondary"
          icon="web"
          label={t('home.readAtSource', { source: story.sourceName })}
          onPress={() =>
            navigation.navigate('Source', { url: story.sourceUrl, title: story.sourceName })
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  article: { padding: gutter, paddingTop: 0, gap: 12 },
}));
