import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Icon from '../Icon.jsx';
import Panel from '../Panel.jsx';
import Confetti from '../story/Confetti.jsx';
import Garland from '../story/Garland.jsx';
import Typography from '../Typography.jsx';

function TypeArtwork({ type }) {
  const styles = useStyles();
  return (
    <View style={[styles.artwork, styles[type]]}>
      {type === 'condolence' && (
        <>
          <Icon name="candle" size={44} color="memorialText" style={styles.candle} />
          <Garland width={76} style={styles.garland} />
        </>
      )}
      {type === 'congratulations' && (
        <>
          <Confetti />
          <View style={[styles.disc, styles.congratulations]}>
            <Icon name="party-popper" size={38} color="flame" />
          </View>
        </>
      )}
      {type === 'brief_news' && <Icon name="newspaper-variant-outline" size={42} color="accent" />}
    </View>
  );
}

export default function PostTypeCard({ type, hasDraft, onPress }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Panel onPress={onPress} style={styles.card}>
      <TypeArtwork type={type} />
      <View style={styles.text}>
        <Typography variant="subtitle">{t(`community.types.${type}`)}</Typography>
        <Typography variant="caption" color="secondary">
          {t(`community.typeDescriptions.${type}`)}
        </Typography>
        {hasDraft && (
          <Typography variant="captionStrong" color="accent">
            {t('community.continueDraft')}
          </Typography>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  card: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  artwork: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  condolence: {
    backgroundColor: colors.memorial,
    borderWidth: 1,
    borderColor: colors.memorialLine,
  },
  congratulations: { backgroundColor: colors.celebration },
  brief_news: { backgroundColor: colors.accentTint },
  candle: { marginBottom: 10 },
  garland: { position: 'absolute', bottom: 10 },
  disc: { padding: 6, borderRadius: radii.pill },
}));
