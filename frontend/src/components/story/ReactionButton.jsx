import { memo } from 'react';
import { formatNumber } from '@sarsarti/rules/numbers.js';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';
import ReactionIcon from './ReactionIcon.jsx';

const MIN_ABBREVIATED_COUNT = 10_000;

export default memo(function ReactionButton({ type, count, isSelected, disabled, onReact }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('home.reactionLabel', { name: t(`home.reactions.${type}`), count })}
      aria-checked={isSelected}
      disabled={disabled}
      hasHaptics
      pressedScale={0.82}
      onPress={() => onReact(type)}
      style={[styles.button, isSelected && styles.selected, disabled && styles.disabled]}
    >
      <ReactionIcon type={type} />
      <Typography
        variant="small"
        color={isSelected ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {count < MIN_ABBREVIATED_COUNT
          ? formatNumber(count, language)
          : t('home.thousands', { count: Math.floor(count / 1000) })}
      </Typography>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors, radii, touchSize }) => ({
  button: {
    width: touchSize,
    flexShrink: 1,
    minHeight: touchSize,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  selected: { backgroundColor: colors.accentTint },
  disabled: { opacity: 0.45 },
}));
