import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { KIND_RULES } from '@sarsarti/rules/rates/catalog.js';
import SkeletonBlock from '../../../components/SkeletonBlock.jsx';
import Typography from '../../../components/Typography.jsx';
import { useToday } from '../../../state/clock.js';
import { useRateHistory } from '../../../state/rates.js';
import { createStyleHook, useAppTheme } from '../../../theme/theme.js';
import { measurePoints, toCoordinates, toStepPoints } from '../../../utils/priceChart.js';
import { useLayoutSize } from '../../../utils/useLayoutSize.js';
import { useRateFormats } from './useRateFormats.js';

const PLOT_HEIGHT = 60;
const CAPTION_HEIGHT = 24;

function PriceLine({ points }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [size, handleLayout] = useLayoutSize();
  const coordinates = size && toCoordinates(points, size);
  return (
    <View style={styles.plot} onLayout={handleLayout}>
      {coordinates && (
        <Svg {...size}>
          <Polyline
            points={coordinates.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={coordinates.at(-1).x} cy={coordinates.at(-1).y} r={4} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}

/** Charts the recent values of one price `field`, once they span more than one date. */
export default function HistoryChart({ rate, field }) {
  const styles = useStyles();
  const { t, formatPrice } = useRateFormats();
  const today = useToday();
  const history = useRateHistory(rate);
  if (!history) return <SkeletonBlock height={PLOT_HEIGHT + CAPTION_HEIGHT} style={styles.chart} />;

  const { isDaily, historyDayCount } = KIND_RULES[rate.kind];
  const prices = history.map((entry) => ({ date: entry.date, value: Number(entry[field]) }));
  const points = isDaily ? prices : toStepPoints(prices, { today, dayCount: historyDayCount });
  const { dayCount, ...range } = measurePoints(points);
  if (dayCount <= 0) return null;

  const period = t('rates.dayCount', { count: dayCount });
  const [low, high] = [range.low, range.high].map((price) => formatPrice(price, rate.kind));
  const priceName = t(`rates.priceNames.${field === 'price' ? rate.kind : field}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${priceName}. ${t('rates.chart', { period, low, high })}`}
      style={styles.chart}
    >
      <PriceLine points={points} />
      <View style={styles.captions}>
        <Typography variant="caption" color="muted">
          {period} · {low === high ? low : `${low} – ${high}`}
        </Typography>
        <Typography variant="caption" color="muted">
          {priceName}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  chart: { marginTop: 4 },
  plot: { height: PLOT_HEIGHT },
  captions: {
    minHeight: CAPTION_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
