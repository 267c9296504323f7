import { Screen } from '../components/common';

export default function Doors() {
  return <Screen />;
}
