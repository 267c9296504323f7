import { Screen } from '../components/common';

export default function EventEditor() {
  return <Screen />;
}
