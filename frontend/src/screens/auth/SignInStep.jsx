import { View } from 'react-native';
import BrandMark from '../../components/BrandMark.jsx';
import Notice from '../../components/Notice.jsx';
import Typography from '../../components/Typography.jsx';
import { translateError } from '../../i18n/errors.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';

/** The frame of a sign-in step. `error` is a failed request, shown above the `footer`. */
export default function SignInStep({ title, message, error, footer, children }) {
  const styles = useStyles();
  return (
    <Screen
      title={title}
      actions={<BrandMark />}
      isModal
      isScrollable
      footer={
        <>
          {error && <Notice tone="error">{translateError(error)}</Notice>}
          {footer}
        </>
      }
    >
      <View style={styles.content}>
        <Typography color="secondary">{message}</Typography>
        {children}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({ content: { gap: 16 } }));
