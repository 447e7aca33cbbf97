import Screen from '../shared/Screen.jsx';

export default function ProfileScreen() {
  return <Screen title="Profile" />;
}
