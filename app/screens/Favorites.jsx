import { Screen } from '../components/common';

export default function Favorites() {
  return <Screen />;
}
