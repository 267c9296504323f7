import { useEffect } from 'react';
import { setSessionRenewal } from '../../services/api/client';
import { resumeVolunteer } from '../../services/api/staff';
import { latestSecret } from '../../services/device/volunteerSecrets';
import { useSession } from '../account/useSession';

/** A volunteer cannot sign in again, so their phone resumes an ended session. */
export function useVolunteerRenewal() {
  const { begin } = useSession();
  useEffect(() => {
    let isSignedIn = true;
    async function renew() {
      const secret = await latestSecret();
      if (!secret) return false;
      try {
        const resumed = await resumeVolunteer(secret);
        if (isSignedIn) await begin(resumed);
        return true;
      } catch (error) {
        // After any other failure, the next refused request tries again.
        return error.word !== 'account_ended';
      }
    }
    setSessionRenewal(renew);
    return () => {
      isSignedIn = false;
      setSessionRenewal(null);
    };
  }, [begin]);
}
