import { Screen } from '../components/common';

export default function Transfer() {
  return <Screen />;
}
