import { Screen } from '../components/common';

export default function Ticket() {
  return <Screen />;
}
