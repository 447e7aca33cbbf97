// Draws a story's share card and, as soon as its image has loaded, opens the system share sheet.
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isTribute } from '@sarsarti/rules/schemas/story.js';
import ActionButton from '../../components/ActionButton.jsx';
import ShareCard from '../../components/share/ShareCard.jsx';
import { formatTributeHeading } from '../../components/story/tributeLabels.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useBsCorrections } from '../../state/calendar.js';
import { getStoryLink, shareView } from '../../state/sharing.js';
import { useImageUri } from '../../state/stories/offlineImages.js';
import { getCachedStory } from '../../state/stories/storyCache.js';
import { showErrorToast } from '../../state/toasts.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';

const MAX_CARD_WIDTH = 400;
// An image reports its load before it is drawn, and view-shot captures only what is drawn.
const DRAW_DELAY_MS = 200;

export default function ShareScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useLocale();
  const width = Math.min(useWindowDimensions().width - 2 * useAppTheme().gutter, MAX_CARD_WIDTH);
  const [story] = useState(() => getCachedStory(route.params.id));
  const imageUri = useImageUri(story.imageUrls[0]);
  const [imageStatus, setImageStatus] = useState(imageUri ? 'loading' : 'absent');
  const bsCorrections = useBsCorrections();
  const cardRef = useRef(null);

  const link = getStoryLink(story.id);
  const headline = isTribute(story)
    ? `${formatTributeHeading(story, t)}: ${story.title}`
    : story.title;
  const sharing = useMutation({
    mutationFn: () => shareView(cardRef.current, `${headline}\n${link}`),
    onError: showErrorToast,
  });
  const shareCard = () => sharing.mutate(undefined, { onSuccess: () => navigation.goBack() });

  const shareAutomatically = useEffectEvent(() => sharing.isIdle && shareCard());
  useEffect(() => {
    if (imageStatus === 'loading') return undefined;
    const timer = setTimeout(() => shareAutomatically(), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [imageStatus]);

  return (
    <Screen
      title={t('share.title')}
      isModal
      isScrollable
      footer={
        <ActionButton
          icon="share-variant-outline"
          label={t('share.action')}
          isLoading={!sharing.isError}
          onPress={shareCard}
        />
      }
    >
      <View style={styles.frame}>
        <ShareCard
          ref={cardRef}
          story={story}
          link={link}
          width={width}
          bsCorrections={bsCorrections}
          imageUri={imageStatus === 'absent' ? undefined : imageUri}
          imageProps={{
            fadeDuration: 0,
            onLoad: () => setImageStatus('loaded'),
            onError: () => setImageStatus('absent'),
          }}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
}));
