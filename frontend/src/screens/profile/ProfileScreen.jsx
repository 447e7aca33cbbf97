import MenuGroup from '../../components/MenuGroup.jsx';
import MenuRow from '../../components/MenuRow.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useMember } from '../../state/session.js';
import Screen from '../shared/Screen.jsx';
import GuestCard from './GuestCard.jsx';
import MemberCard from './MemberCard.jsx';
import SignOutButton from './SignOutButton.jsx';
import StreakCard from './StreakCard.jsx';

export default function ProfileScreen({ navigation }) {
  const { t } = useLocale();
  const member = useMember();
  return (
    <Screen title={t('common.tabs.Profile')} isScrollable>
      {member ? <MemberCard member={member} /> : <GuestCard />}
      <StreakCard />
      <MenuGroup>
        {member && (
          <MenuRow
            icon="text-box-multiple-outline"
            label={t('community.myPosts')}
            onPress={() => navigation.navigate('MyPosts')}
          />
        )}
        <MenuRow
          icon="bookmark-outline"
          label={t('saved.title')}
          onPress={() => navigation.navigate('Saved')}
        />
        <MenuRow
          icon="bell-outline"
          label={t('notifications.title')}
          onPress={() => navigation.navigate('Inbox')}
        />
        <MenuRow
          icon="cog-outline"
          label={t('profile.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </MenuGroup>
      {member && <SignOutButton />}
    </Screen>
  );
}
