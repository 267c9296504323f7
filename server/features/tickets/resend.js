import { standingOf } from './cancel.js';
import { createNotices } from './notices.js';

/** Mails the standing tickets that have an address. Gives the number of mails. */
export async function sendAgain(services, commit, { event, tickets, by }) {
  const addressed = standingOf(event, tickets).filter(it => it.holderEmail);
  if (addressed.length === 0) return 0;
  return createNotices(services).resent(commit, {
    event,
    tickets: addressed,
    by,
  });
}
