import { useDoorKeeper } from '../hooks/door/useDoorKeeper';
import { useVolunteerRenewal } from '../hooks/staff/useVolunteerRenewal';
import { Doors } from '../screens';

/** Stands in the tabs' place for an account that joined by QR. */
export default function VolunteerHome() {
  useVolunteerRenewal();
  useDoorKeeper();
  return <Doors />;
}
