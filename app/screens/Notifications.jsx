import { Screen } from '../components/common';

export default function Notifications() {
  return <Screen />;
}
