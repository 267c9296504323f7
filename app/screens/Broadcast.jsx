import { Screen } from '../components/common';

export default function Broadcast() {
  return <Screen />;
}
