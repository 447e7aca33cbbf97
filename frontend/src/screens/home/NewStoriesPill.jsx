import ActionButton from '../../components/ActionButton.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';

export default function NewStoriesPill({ onPress }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <ActionButton
      icon="arrow-up"
      label={t('home.newStories')}
      onPress={onPress}
      style={styles.pill}
    />
  );
}

const useStyles = createStyleHook(({ colors, radii, touchSize }) => ({
  pill: {
    position: 'absolute',
    top: 16,
    alignSelf: 'center',
    minHeight: touchSize,
    borderRadius: radii.pill,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
