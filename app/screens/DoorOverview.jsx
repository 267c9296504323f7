import { Screen } from '../components/common';

export default function DoorOverview() {
  return <Screen />;
}
