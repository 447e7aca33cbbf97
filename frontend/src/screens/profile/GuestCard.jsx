import { View } from 'react-native';
import Avatar from '../../components/account/Avatar.jsx';
import ActionButton from '../../components/ActionButton.jsx';
import Panel from '../../components/Panel.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { openSignIn } from '../../state/session.js';
import { createStyleHook } from '../../theme/theme.js';

export default function GuestCard() {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Panel style={styles.card}>
      <View style={styles.row}>
        <Avatar size={64} />
        <View style={styles.text}>
          <Typography variant="subtitle">{t('profile.guestTitle')}</Typography>
          <Typography variant="caption" color="secondary">
            {t('auth.introduction')}
          </Typography>
        </View>
      </View>
      <ActionButton label={t('auth.signIn')} onPress={openSignIn} />
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  card: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
