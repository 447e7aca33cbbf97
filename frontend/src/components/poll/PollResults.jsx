import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { computePercentages } from '@sarsarti/rules/polls.js';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import { isMotionReduced, USE_NATIVE_DRIVER } from '../../utils/motion.js';
import Icon from '../Icon.jsx';
import Typography from '../Typography.jsx';

function ResultBar({ percentage, isHighlighted }) {
  const styles = useStyles();
  const [scaleX] = useState(() => new Animated.Value(isMotionReduced() ? 1 : 0));
  useEffect(() => {
    Animated.timing(scaleX, { toValue: 1, useNativeDriver: USE_NATIVE_DRIVER }).start();
  }, [scaleX]);

  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.bar,
          isHighlighted && styles.highlightedBar,
          { width: `${percentage}%`, transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
}

function ResultRow({ label, percentage, isLeading, isMyVote }) {
  const styles = useStyles();
  const { t } = useLocale();
  const percentageText = t('polls.percentage', { percentage });
  const description = [label, percentageText, isMyVote && t('polls.yourVote')];
  return (
    <View
      accessible
      role="listitem"
      aria-label={description.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Typography variant={isMyVote ? 'bodyStrong' : 'body'} style={styles.label}>
          {label}
        </Typography>
        {isMyVote && <Icon name="check-circle" size={18} color="accent" />}
        <Typography
          variant="bodyStrong"
          color={isLeading ? 'accent' : 'secondary'}
          style={styles.percentage}
        >
          {percentageText}
        </Typography>
      </View>
      <ResultBar percentage={percentage} isHighlighted={isLeading} />
    </View>
  );
}

export default function PollResults({ poll }) {
  const styles = useStyles();
  const { t } = useLocale();
  const voteCounts = poll.options.map((option) => option.votes);
  const percentages = computePercentages(voteCounts);
  return (
    <>
      <View role="list" style={styles.list}>
        {poll.options.map(({ id, label, votes }, index) => (
          <ResultRow
            key={id}
            label={label}
            percentage={percentages[index]}
            isLeading={votes > 0 && votes === Math.max(...voteCounts)}
            isMyVote={id === poll.myOptionId}
          />
        ))}
      </View>
      <View style={styles.summary}>
        <Typography variant="captionStrong" color="secondary">
          {t('polls.voteCount', { count: poll.totalVotes })}
        </Typography>
        {poll.hasVoted && (
          <Typography variant="caption" color="muted">
            {poll.myOptionId ? t('polls.voteCounted') : t('polls.deviceVoted')}
          </Typography>
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  list: { gap: 12 },
  row: { gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
  percentage: { marginLeft: 'auto' },
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.fill },
  bar: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
    transformOrigin: 'left',
  },
  highlightedBar: { backgroundColor: colors.accent },
  summary: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
