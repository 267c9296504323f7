import { nameSchema } from './accounts.js';
import { email, id, object, problem, string, text } from './fields.js';

export const STAFF_ROLES = ['staff', 'manager'];
export const MAX_ADDRESSES_AT_ONCE = 100;
// It stands for a password, so it must be too long to guess.
const MIN_SECRET_LENGTH = 32;

const role = () => string().oneOf(STAFF_ROLES);
const stationId = () => id().min(1, problem('not_uuid')).nullable();
const secret = () => text(200).min(MIN_SECRET_LENGTH);

export const staffChangesSchema = object({
  role: role(),
  stationId: stationId(),
});

export const invitationSchema = staffChangesSchema.shape({
  email: email().required(),
});

export const joinCodeSchema = object({ stationId: stationId() });

export const joinSchema = object({
  code: text(100).required(),
  name: nameSchema.fields.displayName,
  secret: secret(),
});

export const resumeSchema = object({ secret: secret().required() });

/** Whether this account was made by a join QR, and so reaches only its door. */
export const isVolunteer = user => user.email === null;

/** Leads the invited address to the door, and accepts on the way. */
export const invitationPath = ({ eventId, id: roleId }) =>
  `/app/doors/${eventId}?invitation=${roleId}`;

export const joinPath = code => `/app/join/${code}`;

const SEPARATORS = /[\s,;<>()[\]"]+/;
// Not an initial or a title, such as "J.R." or "Dr.".
const LIKE_ADDRESS = /@|\w\w\.\w\w/;

/**
 * The addresses in a list pasted from a mail's header or a spreadsheet, each
 * once, and in `unread` what was meant as one and is not.
 */
export function readAddresses(pasted) {
  const addresses = new Set();
  const unread = [];
  for (const line of pasted.split('\n').filter(each => each.trim())) {
    const words = line.split(SEPARATORS).filter(it => LIKE_ADDRESS.test(it));
    if (words.length === 0) unread.push(line.trim());
    for (const word of words) {
      const address = word.replace(/^(mailto:|')|['.]$/gi, '');
      if (email().isValidSync(address)) addresses.add(email().cast(address));
      else unread.push(word);
    }
  }
  return { addresses: [...addresses], unread };
}
