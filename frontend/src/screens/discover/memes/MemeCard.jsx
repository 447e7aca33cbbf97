import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton.jsx';
import Icon from '../../../components/Icon.jsx';
import Panel from '../../../components/Panel.jsx';
import Picture from '../../../components/Picture.jsx';
import Typography from '../../../components/Typography.jsx';
import { formatTimeAgo } from '../../../i18n/relativeTime.js';
import { useLocale } from '../../../i18n/useLocale.js';
import { useNowMs } from '../../../state/clock.js';
import { useIsOffline } from '../../../state/connectivity.js';
import { shareRemoteImage } from '../../../state/sharing.js';
import { useImageUri } from '../../../state/stories/offlineImages.js';
import { createStyleHook } from '../../../theme/theme.js';

// A rendition limits the long edge, so a narrower image needs the full size to stay legible.
const MIN_CARD_ASPECT_RATIO = 0.7;

/** The whole image, or its alt text if it fails to load. */
function MemeImage({ meme }) {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const aspectRatio = meme.width / meme.height;
  const uri = useImageUri(meme.imageUrl, aspectRatio < MIN_CARD_ASPECT_RATIO ? 'full' : 'card');

  if (hasFailed) {
    return (
      <View style={styles.fallback}>
        <Icon name="image-off-outline" size={32} color="muted" />
        <Typography color="secondary" align="center">
          {meme.altText}
        </Typography>
      </View>
    );
  }
  return (
    <Picture
      uri={uri}
      placeholder={meme.imagePlaceholder}
      alt={meme.altText}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={{ aspectRatio }}
    />
  );
}

export default function MemeCard({ meme }) {
  const styles = useStyles();
  const { t } = useLocale();
  const nowMs = useNowMs();
  const isOffline = useIsOffline();
  const share = useMutation({
    mutationFn: () =>
      shareRemoteImage({ imageUrl: meme.imageUrl, message: t('memes.shareMessage') }),
  });

  return (
    <Panel style={styles.card}>
      {/* The key retries a failed image when the connection returns. */}
      <MemeImage key={isOffline} meme={meme} />
      <View style={styles.footer}>
        <Typography variant="caption" color="muted" style={styles.time}>
          {formatTimeAgo(meme.publishedAt, nowMs)}
        </Typography>
        <ActionButton
          variant="text"
          icon="share-variant-outline"
          label={t('share.title')}
          isLoading={share.isPending}
          onPress={share.mutate}
        />
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors, gutter }) => ({
  card: { padding: 0, overflow: 'hidden' },
  fallback: {
    minHeight: 200,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.fill,
  },
  footer: { paddingLeft: gutter, flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
}));
