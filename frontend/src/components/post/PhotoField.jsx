import { ActivityIndicator, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';
import FieldFrame from '../form/FieldFrame.jsx';
import { useFieldStyles } from '../form/fieldStyles.js';
import Icon from '../Icon.jsx';
import Picture from '../Picture.jsx';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';

export default function PhotoField({ uri, error, isLoading, onPress }) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useAppTheme();
  const { t } = useLocale();
  const actionLabel = uri ? t('community.changePhoto') : t('community.addPhoto');
  return (
    <FieldFrame label={t('community.fields.photo')} error={error}>
      <Touchable
        aria-label={actionLabel}
        aria-busy={isLoading}
        disabled={isLoading}
        pressedScale={0.98}
        onPress={onPress}
        style={[fieldStyles.box, styles.button, error && fieldStyles.invalid]}
      >
        {uri ? (
          <Picture uri={uri} style={styles.thumbnail} />
        ) : (
          <View style={styles.thumbnail}>
            <Icon name="image-plus-outline" size={30} color="accent" />
          </View>
        )}
        <View style={styles.text}>
          <Typography variant="bodyStrong" color="accent">
            {actionLabel}
          </Typography>
          <Typography variant="caption" color="secondary">
            {t('community.photoHint')}
          </Typography>
        </View>
        {isLoading && <ActivityIndicator color={colors.accent} aria-hidden />}
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  button: {
    padding: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.medium,
  },
  thumbnail: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}));
