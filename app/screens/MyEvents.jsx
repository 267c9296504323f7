import { Screen } from '../components/common';

export default function MyEvents() {
  return <Screen />;
}
