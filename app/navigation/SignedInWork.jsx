import { useChatCourier } from '../hooks/chat/useChatOutbox';
import { useInboxKeeper } from '../hooks/chat/useInbox';
import { useFreshUser } from '../hooks/account/useProfile';
import { usePush } from '../hooks/notifications/usePush';
import { useTicketKeeper } from '../hooks/tickets/useTickets';

/** What runs behind every screen while someone is signed in. */
export default function SignedInWork() {
  useFreshUser();
  useTicketKeeper();
  usePush();
  useInboxKeeper();
  useChatCourier();
  return null;
}
