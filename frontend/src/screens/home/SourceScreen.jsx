// The in-app browser for a story's original source.
import { useState } from 'react';
import { Linking, View } from 'react-native';
import IconAction from '../../components/IconAction.jsx';
import LoadFailure from '../../components/LoadFailure.jsx';
import { usePlatform } from '../../components/PlatformContext.js';
import { useLocale } from '../../i18n/useLocale.js';
import { showErrorToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';

export default function SourceScreen({ route }) {
  const { url, title } = route.params;
  const styles = useStyles();
  const { t } = useLocale();
  const { WebView } = usePlatform();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen
      title={title}
      actions={
        <IconAction
          icon="open-in-new"
          label={t('home.openInBrowser')}
          onPress={() => Linking.openURL(url).catch(showErrorToast)}
        />
      }
    >
      {hasFailed ? (
        <LoadFailure
          error={{ code: 'network' }}
          title={t('common.errorTitle')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <WebView url={url} onProgress={setProgress} onError={() => setHasFailed(true)} />
      )}
      {!hasFailed && progress < 1 && (
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  progress: {
    position: 'absolute',
    top: 0,
    minWidth: 24,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
