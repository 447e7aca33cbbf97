import { View } from 'react-native';
import { formatSign } from '@sarsarti/rules/signs.js';
import Panel from '../../../components/Panel.jsx';
import Pill from '../../../components/Pill.jsx';
import SkeletonBlock from '../../../components/SkeletonBlock.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useOwnSign } from '../../../state/horoscope.js';
import { createStyleHook } from '../../../theme/theme.js';
import Screen from '../../shared/Screen.jsx';
import ReadingText from './ReadingText.jsx';
import SignEmblem from './SignEmblem.jsx';
import SignGrid from './SignGrid.jsx';
import TodayCaption from './TodayCaption.jsx';
import { useReadingStatus } from './useReadingStatus.js';

function OwnSignCard({ sign, onPress }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { reading, statusText } = useReadingStatus(sign);
  return (
    <Panel onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <SignEmblem sign={sign} isFilled />
        <View style={styles.title}>
          <Typography variant="subtitle">{formatSign(sign, language)}</Typography>
          <TodayCaption />
        </View>
        <Typography variant="captionStrong" maxFontSizeMultiplier={1.2} color="accent">
          {t('horoscope.ownSign')}
        </Typography>
      </View>
      {reading && <ReadingText reading={reading} />}
      {!reading && statusText && <Typography color="secondary">{statusText}</Typography>}
      {!statusText && <SkeletonBlock height={72} />}
    </Panel>
  );
}

export default function HoroscopeScreen({ navigation }) {
  const { t } = useLocale();
  const ownSign = useOwnSign();
  const openSign = (sign) => navigation.navigate('Sign', { sign });
  const openCompatibility = () => navigation.navigate('Compatibility', { sign: ownSign });
  return (
    <Screen
      title={t('horoscope.title')}
      isScrollable
      actions={<Pill label={t('horoscope.compatibility')} onPress={openCompatibility} />}
    >
      {ownSign ? (
        <OwnSignCard sign={ownSign} onPress={() => openSign(ownSign)} />
      ) : (
        <Typography variant="label" color="secondary">
          {t('horoscope.findSign')}
        </Typography>
      )}
      <SignGrid highlightedSign={ownSign} hasSyllables onSelect={openSign} />
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
}));
