import Screen from '../shared/Screen.jsx';

export default function CreateScreen() {
  return <Screen title="Create" />;
}
