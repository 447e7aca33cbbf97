import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';
import { useIsLargeText } from '../utils/largeText.js';
import IconAction from './IconAction.jsx';
import Typography from './Typography.jsx';

/** A screen's header. Without `onBack` it shows the large title of a tab. */
export default function TitleBar({ title, onBack, isModal, actions }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
      <View style={styles.content}>
        <View style={isLargeText ? styles.wrappingTitle : styles.title}>
          {Boolean(title) && (
            <Typography
              role="heading"
              variant={onBack ? 'headline' : 'title'}
              numberOfLines={isLargeText ? 2 : 1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Typography>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  bar: {
    minHeight: 60,
    paddingVertical: 8,
    paddingHorizontal: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  barWithBack: { paddingLeft: 6 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flex: 1 },
  // Keeps its own width, which moves actions that do not fit to a second line.
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
