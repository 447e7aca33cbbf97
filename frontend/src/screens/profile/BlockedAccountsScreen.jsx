import { FlatList, View } from 'react-native';
import Avatar from '../../components/account/Avatar.jsx';
import ActionButton from '../../components/ActionButton.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useBlockedAccounts, useUnblockAccount } from '../../state/blocks.js';
import { useIsOffline } from '../../state/connectivity.js';
import { syncSubjects } from '../../state/lifecycle.js';
import { showToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';
import MemberGate from '../shared/MemberGate.jsx';
import Screen from '../shared/Screen.jsx';

function BlockedAccount({ account }) {
  const styles = useStyles();
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const name = account.displayName || t('home.unnamedMember');
  const unblock = useUnblockAccount({
    onSuccess() {
      showToast(t('community.unblocked', { name }));
      // Reloads the author's saved stories, which the server withheld during the block.
      syncSubjects();
    },
  });
  return (
    <View style={styles.row}>
      <Avatar name={account.displayName} size={44} />
      <Typography variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Typography>
      <ActionButton
        variant="secondary"
        label={t('community.unblock')}
        aria-label={`${t('community.unblock')} ${name}`}
        isLoading={unblock.isPending}
        disabled={isOffline}
        onPress={() => unblock.mutate(account.id)}
        isCompact
      />
    </View>
  );
}

function BlockedAccountList() {
  const styles = useStyles();
  const { t } = useLocale();
  const query = useBlockedAccounts();
  const emptyState = (
    <StatusMessage
      icon="account-cancel-outline"
      title={t('community.noBlocks')}
      message={t('community.blockHint')}
    />
  );
  return (
    <QueryContent query={query}>
      {(accounts) => (
        <FlatList
          data={accounts}
          renderItem={({ item }) => <BlockedAccount account={item} />}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.list}
        />
      )}
    </QueryContent>
  );
}

export default function BlockedAccountsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('community.blockedAccounts')}>
      <MemberGate message={t('community.blockHint')}>
        <BlockedAccountList />
      </MemberGate>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, gutter }) => ({
  list: { flexGrow: 1, paddingHorizontal: gutter },
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  name: { flex: 1 },
}));
