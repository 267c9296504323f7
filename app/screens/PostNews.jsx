import { Screen } from '../components/common';

export default function PostNews() {
  return <Screen />;
}
