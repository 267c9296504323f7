import { Screen } from '../components/common';
import { Inbox } from '../components/Notifications';

export default function Notifications() {
  return (
    <Screen scroll={false}>
      <Inbox />
    </Screen>
  );
}
