import { useState } from 'react';
import { View } from 'react-native';
import Avatar from '../../components/account/Avatar.jsx';
import IconAction from '../../components/IconAction.jsx';
import Notice from '../../components/Notice.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import EditProfileSheet from './EditProfileSheet.jsx';

// Moderators see no addresses, and an account that starts suspended has no name to search for.
function SuspensionNotice({ memberId }) {
  const { t } = useLocale();
  return (
    <>
      <Notice tone="warning">{t('profile.suspended')}</Notice>
      <View>
        <Typography variant="caption" color="muted">
          {t('profile.accountId')}
        </Typography>
        <Typography variant="captionStrong" selectable>
          {memberId}
        </Typography>
      </View>
    </>
  );
}

export default function MemberCard({ member }) {
  const styles = useStyles();
  const { t } = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  const isSuspended = member.status === 'suspended';

  return (
    <>
      <View style={styles.card}>
        <Avatar name={member.displayName} imageUrl={member.avatarUrl} size={72} />
        <View style={styles.identity}>
          <Typography variant="headline" numberOfLines={2}>
            {member.displayName || t('profile.unnamed')}
          </Typography>
          <Typography variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {member.address}
          </Typography>
        </View>
        {!isSuspended && (
          <IconAction
            icon="pencil-outline"
            color="accent"
            label={t('profile.edit')}
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
        )}
      </View>
      {isSuspended && <SuspensionNotice memberId={member.id} />}
      {isEditing && <EditProfileSheet member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { marginBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  identity: { flex: 1 },
  editButton: { backgroundColor: colors.fill },
}));
