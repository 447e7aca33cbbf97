// The nine tools, each on a tile that already shows today's answer.
import { View } from 'react-native';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import { useIsLargeText } from '../../utils/largeText.js';
import Screen from '../shared/Screen.jsx';
import CalendarTile from './calendar/CalendarTile.jsx';
import HoroscopeTile from './horoscope/HoroscopeTile.jsx';
import MemesTile from './memes/MemesTile.jsx';
import PollTile from './polls/PollTile.jsx';
import RateTile from './rates/RateTile.jsx';
import SavedTile from './saved/SavedTile.jsx';

export default function DiscoverScreen({ navigation }) {
  const styles = useStyles();
  const rowStyle = useIsLargeText() ? styles.column : styles.row;
  const { t } = useLocale();
  return (
    <Screen title={t('common.tabs.Discover')} isScrollable>
      <Touchable
        testID="discover-search"
        pressedScale={0.98}
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Icon name="magnify" color="muted" />
        <Typography color="muted" maxFontSizeMultiplier={1.3} style={styles.searchLabel}>
          {t('discover.search')}
        </Typography>
      </Touchable>
      <CalendarTile />
      <View style={rowStyle}>
        <RateTile kind="forex" />
        <RateTile kind="metal" />
      </View>
      <View style={rowStyle}>
        <RateTile kind="fuel" />
        <HoroscopeTile />
      </View>
      <View style={rowStyle}>
        <PollTile />
      </View>
      <View style={rowStyle}>
        <MemesTile />
        <SavedTile />
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  search: {
    minHeight: 46,
    paddingHorizontal: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  searchLabel: { flex: 1 },
  column: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
}));
