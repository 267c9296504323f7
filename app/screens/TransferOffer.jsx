import { Screen } from '../components/common';

export default function TransferOffer() {
  return <Screen />;
}
