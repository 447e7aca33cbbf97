import { ActivityIndicator } from 'react-native';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';

/** One button per option. `pendingOptionId` is the option whose vote is being sent. */
export default function PollChoices({ options, pendingOptionId, disabled, onVote }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return options.map(({ id, label }) => {
    const isPending = id === pendingOptionId;
    return (
      <Touchable
        key={id}
        aria-label={label}
        aria-busy={isPending}
        disabled={disabled}
        hasHaptics
        pressedScale={0.98}
        onPress={() => onVote(id)}
        style={[styles.choice, isPending ? styles.pending : disabled && styles.disabled]}
      >
        {isPending ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name="circle-outline" size={20} color="accent" />
        )}
        <Typography variant="label" style={styles.label}>
          {label}
        </Typography>
      </Touchable>
    );
  });
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  choice: {
    minHeight: 52,
    padding: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
  label: { flex: 1 },
  pending: { backgroundColor: colors.accentTint },
  disabled: { opacity: 0.5 },
}));
