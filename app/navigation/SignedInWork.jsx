import { useFreshUser } from '../hooks/useProfile';
import { useTicketKeeper } from '../hooks/useTickets';

/** What runs behind every screen while someone is signed in. */
export default function SignedInWork() {
  useFreshUser();
  useTicketKeeper();
  return null;
}
