import { Screen } from '../components/common';

export default function Event() {
  return <Screen />;
}
