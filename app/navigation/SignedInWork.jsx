import { useFreshUser } from '../hooks/useProfile';

/** What runs behind every screen while someone is signed in. */
export default function SignedInWork() {
  useFreshUser();
  return null;
}
