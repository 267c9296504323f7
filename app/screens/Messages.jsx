import { Screen } from '../components/common';
import { Inbox } from '../components/Messages';

export default function Messages() {
  return (
    <Screen scroll={false}>
      <Inbox />
    </Screen>
  );
}
