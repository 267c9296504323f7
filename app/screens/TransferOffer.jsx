import { Pending, Screen } from '../components/common';
import { Decision, Outcome } from '../components/TransferOffer';
import { useUser } from '../hooks/account/useSession';
import { useTransfer } from '../hooks/tickets/useTransferOffer';

export default function TransferOffer({ route }) {
  const { query, transfer } = useTransfer(route.params.transferId);
  const email = useUser()?.email;
  if (transfer === undefined) {
    return (
      <Screen>
        <Pending query={query} />
      </Screen>
    );
  }
  return transfer && transfer.toEmail === email && !transfer.fault ? (
    <Decision transfer={transfer} />
  ) : (
    <Outcome transfer={transfer} email={email} />
  );
}
