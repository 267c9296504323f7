import { Refusal, forbidden } from '../../platform/errors.js';

/** Whether the ORGANIZERS setting, if there is one, names this user. */
const mayOrganize = ({ organizers }, { email }) =>
  !organizers ||
  organizers.some(entry =>
    entry.startsWith('@') ? email?.endsWith(entry) : email === entry,
  );

export function requireOrganizer(config, user) {
  if (!mayOrganize(config, user)) {
    const message = 'Ask whoever runs this server to let you organize events.';
    throw new Refusal(403, 'not_an_organizer', message);
  }
  if (!user.isOrganizer)
    throw forbidden('Turn on organizing in Profile first.');
}
