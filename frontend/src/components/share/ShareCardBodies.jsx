import { StyleSheet, View } from 'react-native';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { useLocale } from '../../i18n/useLocale.js';
import StoryPicture from '../story/StoryPicture.jsx';
import { formatCategoryLine, formatSource } from '../story/storyLabels.js';
import TributeFrame from '../story/TributeFrame.jsx';
import { formatDualDate } from '../story/tributeLabels.js';
import TributePhoto from '../story/TributePhoto.jsx';
import TributeText from '../story/TributeText.jsx';
import Typography from '../Typography.jsx';

function PublicationDate({ story, bsCorrections, align }) {
  const { language } = useLocale();
  return (
    <Typography variant="caption" color="muted" align={align}>
      {formatDualDate(toNepalDate(story.publishedAt), language, bsCorrections)}
    </Typography>
  );
}

export function NewsShareBody({ story, imageUri, imageProps, bsCorrections }) {
  const { t } = useLocale();
  return (
    <>
      <StoryPicture story={story} uri={imageUri} style={styles.newsImage} {...imageProps} />
      <View style={styles.newsText}>
        <Typography variant="captionStrong" color="accent">
          {formatCategoryLine(story, t)}
        </Typography>
        <Typography variant="headline">{story.title}</Typography>
        <Typography variant="caption" color="secondary">
          {formatSource(story, t)}
        </Typography>
        <PublicationDate story={story} bsCorrections={bsCorrections} />
      </View>
    </>
  );
}

export function TributeShareBody({ story, imageUri, imageProps, bsCorrections }) {
  return (
    <TributeFrame story={story}>
      {Boolean(imageUri) && (
        <TributePhoto story={story} uri={imageUri} style={styles.tributePhoto} {...imageProps} />
      )}
      <View style={styles.tributeText}>
        <TributeText story={story} bsCorrections={bsCorrections}>
          <Typography color="secondary" align="center">
            {story.summary}
          </Typography>
        </TributeText>
        {story.postType === 'congratulations' && (
          <PublicationDate story={story} bsCorrections={bsCorrections} align="center" />
        )}
      </View>
    </TributeFrame>
  );
}

const styles = StyleSheet.create({
  newsImage: { aspectRatio: 1.4 },
  newsText: { padding: 16, paddingVertical: 12 },
  tributePhoto: { height: 220 },
  tributeText: { paddingHorizontal: 16, gap: 2 },
});
