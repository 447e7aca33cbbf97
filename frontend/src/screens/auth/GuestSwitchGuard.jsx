// After a session expires the member's data is still on the device. Leaving Sign-in then would show
// it to a guest, so this switches to the guest first.
import { usePreventRemove } from '@react-navigation/native';
import { switchToGuest } from '../../state/authentication.js';

export default function GuestSwitchGuard({ onSwitched }) {
  usePreventRemove(true, () => switchToGuest().then(onSwitched));
  return null;
}
