import { Screen } from '../components/common';

export default function Name() {
  return <Screen />;
}
