import { View } from 'react-native';
import { formatSign, selectReading, SIGN_DETAILS } from '@sarsarti/rules/signs.js';
import ActionButton from '../../../components/ActionButton.jsx';
import Panel from '../../../components/Panel.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { setOwnSign, useOwnSign, useTodayReadings } from '../../../state/horoscope.js';
import { createStyleHook } from '../../../theme/theme.js';
import Screen from '../../shared/Screen.jsx';
import ReadingText from './ReadingText.jsx';
import SignEmblem from './SignEmblem.jsx';
import TodayCaption from './TodayCaption.jsx';

function ReadingPanel({ reading }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Panel style={styles.reading}>
      <View>
        <Typography role="heading" variant="subtitle">
          {reading ? t('horoscope.todayReading') : t('horoscope.emptyTitle')}
        </Typography>
        <TodayCaption />
      </View>
      {reading ? (
        <ReadingText reading={reading} />
      ) : (
        <Typography color="secondary">{t('horoscope.emptyMessage')}</Typography>
      )}
    </Panel>
  );
}

export default function SignScreen({ navigation, route }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { sign } = route.params;
  const isOwnSign = useOwnSign() === sign;
  const readingsQuery = useTodayReadings();

  return (
    <Screen title={t('horoscope.title')} isScrollable>
      <View style={styles.hero}>
        <SignEmblem sign={sign} size={88} isFilled={isOwnSign} />
        <Typography role="heading" variant="title" align="center" style={styles.name}>
          {formatSign(sign, language)}
        </Typography>
        <Typography color="secondary" align="center">
          {SIGN_DETAILS[sign].syllables}
        </Typography>
      </View>
      <QueryContent query={readingsQuery} skeletonHeights={[140]}>
        {(readings) => <ReadingPanel reading={selectReading(readings, { sign, language })} />}
      </QueryContent>
      {!isOwnSign && (
        <ActionButton
          label={t('horoscope.setOwnSign')}
          icon="star-outline"
          hasHaptics
          onPress={() => setOwnSign(sign)}
        />
      )}
      <ActionButton
        label={t('horoscope.compatibility')}
        icon="heart-multiple-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Compatibility', { sign })}
      />
      {isOwnSign && (
        <ActionButton
          label={t('horoscope.clearOwnSign')}
          variant="text"
          onPress={() => setOwnSign(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  hero: { paddingVertical: 8, alignItems: 'center' },
  name: { marginTop: 8 },
  reading: { gap: 8 },
}));
