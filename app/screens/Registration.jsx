import { Screen } from '../components/common';

export default function Registration() {
  return <Screen />;
}
