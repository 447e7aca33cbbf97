import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import IconAction from '../../components/IconAction.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';

const BAR_HEIGHT = 5;
const GAP_PERCENT = 1.6;

function SegmentedBar({ filledCount, segmentCount }) {
  const { colors } = useAppTheme();
  const stepPercent = (100 + GAP_PERCENT) / segmentCount;
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <Rect
          key={index}
          x={`${index * stepPercent}%`}
          width={`${stepPercent - GAP_PERCENT}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={index < filledCount ? colors.accent : colors.hairline}
        />
      ))}
    </Svg>
  );
}

/** `position` is the 1-based number of the current card. */
export default function PackHeader({ position, total }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const progressText = t('pack.progress', { position, total });
  return (
    <View style={styles.header}>
      <IconAction icon="close" label={t('common.close')} onPress={navigation.goBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('pack.title')}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={position}
        aria-valuetext={progressText}
        style={styles.progress}
      >
        <View style={styles.bar}>
          <SegmentedBar filledCount={position} segmentCount={total} />
        </View>
        <Typography variant="caption" color="muted">
          {progressText}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  header: {
    paddingLeft: 6,
    paddingRight: gutter,
    paddingTop: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  bar: { flex: 1 },
}));
