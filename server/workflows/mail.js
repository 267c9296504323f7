import { MAILS_PER_ADDRESS, UNASKED_MAILS } from '../../rules/notices.js';
import { tell } from '../features/notifications/tell.js';
import { composeMail } from './composeMail.js';

const LIMITS = { account: UNASKED_MAILS, address: MAILS_PER_ADDRESS };

/** What the mail queue needs from the features above it. */
export const mailHooks = services => ({
  compose: row => composeMail(services, row),
  onHeld: (commit, user, cap) =>
    tell(services, commit, [
      {
        to: user,
        text: `notifications:mailWaits.${cap}`,
        values: { limit: LIMITS[cap] },
        kind: 'broadcast',
        targetType: 'account',
        targetId: user.id,
        // Once a day for each cap.
        sourceId: `${cap} cap ${new Date().toISOString().slice(0, 10)}`,
      },
    ]),
});
