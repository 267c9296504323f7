import { Screen } from '../components/common';

export default function Profile() {
  return <Screen />;
}
