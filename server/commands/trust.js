import { USER_CHANGED } from '../features/accounts/sessions.js';
import { updateUser } from '../features/accounts/users.js';
import { accountAt, print, withServices } from './operator.js';

export const trust = (address, { remove }) =>
  withServices(async ({ bus, db }) => {
    const { id, email } = await accountAt(db, address);
    await updateUser(db, id, { trusted: !remove });
    bus.publish(USER_CHANGED, { userId: id });
    print(`${email} is ${remove ? 'no longer' : 'now'} trusted.`);
  });
