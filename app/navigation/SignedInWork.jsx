import { useChatCourier } from '../hooks/useChatOutbox';
import { useInboxKeeper } from '../hooks/useInbox';
import { useFreshUser } from '../hooks/useProfile';
import { usePush } from '../hooks/usePush';
import { useTicketKeeper } from '../hooks/useTickets';

/** What runs behind every screen while someone is signed in. */
export default function SignedInWork() {
  useFreshUser();
  useTicketKeeper();
  usePush();
  useInboxKeeper();
  useChatCourier();
  return null;
}
