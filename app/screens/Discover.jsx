import { Screen } from '../components/common';

export default function Discover() {
  return <Screen />;
}
