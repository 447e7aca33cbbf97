import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import IconAction from './IconAction.jsx';
import Typography from './Typography.jsx';

/** A screen's header. Without `onBack` it shows the large title of a tab. */
export default function TitleBar({ title, onBack, isModal, actions }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={[styles.bar, onBack && styles.barWithBack]}>
      {onBack && (
        <IconAction
          icon={isModal ? 'close' : 'arrow-left'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {Boolean(title) && (
          <Typography role="heading" variant={onBack ? 'headline' : 'title'} numberOfLines={1}>
            {title}
          </Typography>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  bar: {
    minHeight: 60,
    paddingHorizontal: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  barWithBack: { paddingLeft: 6 },
  title: { flex: 1 },
}));
