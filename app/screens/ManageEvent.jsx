import { Screen } from '../components/common';

export default function ManageEvent() {
  return <Screen />;
}
