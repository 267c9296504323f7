import { useFreshUser } from '../hooks/useProfile';
import { usePush } from '../hooks/usePush';
import { useTicketKeeper } from '../hooks/useTickets';

/** What runs behind every screen while someone is signed in. */
export default function SignedInWork() {
  useFreshUser();
  useTicketKeeper();
  usePush();
  return null;
}
