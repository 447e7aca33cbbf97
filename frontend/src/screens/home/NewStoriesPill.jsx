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
      isCompact
      onPress={onPress}
      style={styles.pill}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: 16,
    alignSelf: 'center',
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
