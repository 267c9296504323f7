import { Screen } from '../components/common';

export default function CheckIn() {
  return <Screen />;
}
